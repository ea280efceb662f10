import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const buildTime = (time: string) => new Date(`2027-03-01T${time}Z`);

const renderPicker = (onChange = jest.fn()) =>
  render(
    <AndroidDateTimePicker
      mode="time"
      accessibilityLabel="Start time"
      value={buildTime("10:00")}
      onChange={onChange}
    />,
  );

const pickTime = (date: Date) => {
  fireEvent.press(screen.getByRole("button", { name: "Start time" }));
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date);
};

describe("AndroidDateTimePicker", () => {
  it("announces its value to a screen reader", () => {
    renderPicker();

    expect(screen.getByLabelText("Start time")).toHaveAccessibilityValue({ text: "10:00" });
  });

  it("reports the picked time", () => {
    const onChange = jest.fn();
    renderPicker(onChange);

    pickTime(buildTime("11:15"));

    expect(onChange).toHaveBeenCalledWith(buildTime("11:15"));
  });
});
