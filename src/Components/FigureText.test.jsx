import { fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { typography } from "../Config/theme";
import { FigureText } from "./FigureText";

const FIGURE = "$1,284.60";

const getTextStyle = () => StyleSheet.flatten(screen.getByText(FIGURE).props.style);

const resizeContainer = width =>
    fireEvent(screen.getByText(FIGURE), "layout", { nativeEvent: { layout: { width } } });

beforeEach(() => {
    render(<FigureText>{FIGURE}</FigureText>);
});

test("a figure shrinks in proportion to the missing width", () => {
    resizeContainer(getTextStyle().width / 2);

    expect(getTextStyle().fontSize).toBe(typography.amount.fontSize / 2);
});

test("a shrunken figure grows back no further than its variant's size", () => {
    resizeContainer(20);
    resizeContainer(2000);

    expect(getTextStyle().fontSize).toBe(typography.amount.fontSize);
});
