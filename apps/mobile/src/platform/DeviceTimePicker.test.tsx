import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { RuntimeProvider } from "../providers/RuntimeProvider";
import { DeviceTimePicker } from "./DeviceTimePicker";

const mockOpenDialog = jest.fn();

// On Android the library throws at import without its native modules.
jest.mock("@react-native-community/datetimepicker", () =>
  require("react-native").Platform.OS === "android"
    ? { DateTimePickerAndroid: { open: (options) => mockOpenDialog(options) } }
    : jest.requireActual("@react-native-community/datetimepicker"),
);

const HOUR_MS = 3_600_000;

function renderPicker(value: string, { is24Hour = false } = {}) {
  const onChange = jest.fn();
  const services = { logger: { logError: jest.fn() }, system: { uses24HourClock: () => is24Hour } };
  render(
    <RuntimeProvider runtime={{ services, startApp: jest.fn() }}>
      <DeviceTimePicker value={value} onChange={onChange} />
    </RuntimeProvider>,
  );
  return { onChange, logger: services.logger };
}

function getDisplayedTime(instant, timeZone) {
  return new Date(instant).toLocaleTimeString("en-GB", { timeStyle: "short", timeZone });
}

function openDialog() {
  fireEvent.press(screen.getByRole("button", { name: /Change time/ }));
  return mockOpenDialog.mock.lastCall[0];
}

if (Platform.OS === "ios") {
  it("renders an inline time spinner", () => {
    renderPicker("18:05");

    expect(screen.root.props).toMatchObject({ mode: "time", displayIOS: "spinner" });
  });

  it("sets the spinner to the value", () => {
    renderPicker("18:05");

    expect(getDisplayedTime(screen.root.props.date, screen.root.props.timeZoneName)).toBe("18:05");
  });

  it("reports the time that the spinner is turned to", () => {
    const { onChange } = renderPicker("18:05");

    fireEvent(screen.root, "change", { nativeEvent: { timestamp: screen.root.props.date - 18 * HOUR_MS } });

    expect(onChange).toHaveBeenCalledWith("00:05");
  });
} else {
  it.each([
    ["18:05", false, "6:05 PM"],
    ["00:00", false, "12:00 AM"],
    ["18:05", true, "18:05"],
  ])("shows %s with is24Hour %s as %s", (value, is24Hour, expectedLabel) => {
    renderPicker(value, { is24Hour });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it("opens the time dialog in the device's clock format", () => {
    renderPicker("18:05", { is24Hour: true });

    expect(openDialog()).toMatchObject({ mode: "time", is24Hour: true });
  });

  it("sets the dialog to the value", () => {
    renderPicker("18:05");

    const dialog = openDialog();

    expect(getDisplayedTime(dialog.value, dialog.timeZoneName)).toBe("18:05");
  });

  it("reports the time that the dialog confirms", () => {
    const { onChange } = renderPicker("18:05");
    const dialog = openDialog();

    dialog.onValueChange({}, new Date(dialog.value.getTime() - 18 * HOUR_MS));

    expect(onChange).toHaveBeenCalledWith("00:05");
  });

  it("logs a failure to open the dialog", () => {
    const { logger } = renderPicker("18:05");
    const error = new Error("E_NO_ACTIVITY");

    openDialog().onError(error);

    expect(logger.logError).toHaveBeenCalledWith("timePicker.open", error);
  });
}
