import { BackHandler, DeviceEventEmitter, Keyboard, TextInput } from "react-native";

/** Supplies the React Native calls that the app and its libraries make and that react-native-web lacks. */
export function installMissingApis(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  Object.assign(Keyboard, { addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter) });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: (): void => {} }) });
}
