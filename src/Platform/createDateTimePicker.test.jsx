import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { createDialogDateTimePicker, createInlineDateTimePicker } from "./createDateTimePicker";

const PROPS = { mode: "date", value: new Date(2026, 0, 10), is24Hour: true, weekStart: 7 };
const PICKED_DATE = new Date(2026, 0, 12);

const renderDialogPicker = props => {
    const dialog = { open: jest.fn(), dismiss: jest.fn() };
    const DateTimePicker = createDialogDateTimePicker(dialog);
    render(<DateTimePicker {...PROPS} {...props} />);
    const [options] = dialog.open.mock.lastCall;
    return { dialog, options, DateTimePicker };
};

test.each([
    [1, 1],
    [7, 0],
])("the dialog shows weekStart %i as firstDayOfWeek %i", (weekStart, expectedDay) => {
    expect(renderDialogPicker({ weekStart }).options.firstDayOfWeek).toBe(expectedDay);
});

test("a re-render keeps the dialog and reports to the latest onChange", () => {
    const { dialog, options, DateTimePicker } = renderDialogPicker({ onChange: jest.fn() });
    const onChange = jest.fn();

    screen.rerender(<DateTimePicker {...PROPS} value={new Date(0)} onChange={onChange} />);
    options.onValueChange({}, PICKED_DATE);

    expect(dialog.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

test("a change of mode opens the next dialog", () => {
    const { dialog, DateTimePicker } = renderDialogPicker();

    screen.rerender(<DateTimePicker {...PROPS} mode="time" />);

    expect(dialog.open.mock.calls.map(([{ mode }]) => mode)).toEqual(["date", "time"]);
});

test("unmounting closes the dialog without reporting a dismissal", () => {
    const onDismiss = jest.fn();
    const { dialog, options } = renderDialogPicker({ onDismiss });

    screen.unmount();
    options.onDismiss();

    expect(dialog.dismiss).toHaveBeenCalledWith("date");
    expect(onDismiss).not.toHaveBeenCalled();
});

test("the inline picker reports the date without the native event", () => {
    const DateTimePicker = createInlineDateTimePicker(View);
    const onChange = jest.fn();
    render(<DateTimePicker {...PROPS} onChange={onChange} />);

    fireEvent(screen.root, "valueChange", { nativeEvent: {} }, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
