import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { emitKeyboardEvent } from "../../dev/testing/keyboardEvents";
import { FormScrollView } from "./FormScrollView";

const { scrollTo } = ScrollView.prototype;

const openKeyboardForInput = ({ y, height }) => {
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (ancestor, onSuccess) => onSuccess(0, y, 300, height),
    });
    emitKeyboardEvent("keyboardDidShow", 500);
};

beforeEach(() => {
    scrollTo.mockClear();
    render(<FormScrollView testID="form" />);
    fireEvent(screen.getByTestId("form"), "layout", { nativeEvent: { layout: { height: 200 } } });
});

test("scrolls an input below the viewport into view, with room for its message", () => {
    openKeyboardForInput({ y: 400, height: 44 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 276 });
});

test("stays where it is when the input is already in view", () => {
    fireEvent.scroll(screen.getByTestId("form"), { nativeEvent: { contentOffset: { y: 350 } } });

    openKeyboardForInput({ y: 400, height: 44 });

    expect(scrollTo).not.toHaveBeenCalled();
});

test("shows the top of an input that is taller than the viewport", () => {
    openKeyboardForInput({ y: 400, height: 300 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 400 });
});
