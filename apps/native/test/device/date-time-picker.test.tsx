import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DeviceDateTimePicker } from "@/services/date-time-picker";

import { setTimeZone } from "../support/device";
import { NOW } from "../support/fixtures";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props) => <View aria-label="Spinner" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const onChange = jest.fn();
const onClose = jest.fn();
const getDialog = (index) => (DateTimePickerAndroid.open as jest.Mock).mock.calls[index][0];

beforeEach(() => {
  setTimeZone("America/Los_Angeles");
  render(
    <DeviceDateTimePicker
      mode="datetime"
      value={NOW}
      uses24HourClock
      onChange={onChange}
      onClose={onClose}
    />,
  );
});

if (Platform.OS === "android") {
  test("the date dialog and then the time dialog give one instant", () => {
    getDialog(0).onValueChange({}, new Date("2027-01-05T10:00:30"));
    getDialog(1).onValueChange({}, new Date("2027-01-10T09:00"));

    expect([getDialog(0).mode, getDialog(1).mode]).toEqual(["date", "time"]);
    expect(onChange).toHaveBeenCalledWith(Date.parse("2027-01-05T17:00Z"));
  });

  test("dismissing the time dialog changes nothing", () => {
    getDialog(0).onValueChange({}, new Date("2027-01-05T10:00"));
    getDialog(1).onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
} else {
  test("the spinner reports each instant", () => {
    fireEvent(screen.getByLabelText("Spinner"), "valueChange", {}, new Date("2027-01-05T09:00"));

    expect(onChange).toHaveBeenCalledWith(Date.parse("2027-01-05T17:00Z"));
  });
}
