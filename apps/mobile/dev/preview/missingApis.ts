import { BackHandler, TextInput } from "react-native";

/** Supplies the two React Native calls that the app and its libraries make and that react-native-web lacks. */
export function installMissingApis(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: (): void => {} }) });
}
