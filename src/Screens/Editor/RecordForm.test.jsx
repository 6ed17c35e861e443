import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { emitKeyboardEvent } from "../../../dev/testing/keyboardEvents";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { EditorScreen } from "./EditorScreen";

const PROFIT_CAPTION = /^profit on/;
const { fontScale } = Dimensions.get("window");

beforeEach(async () => {
    await renderScreen(EditorScreen);
    await screen.findByText(PROFIT_CAPTION);
});

test("keeps the live profit while the keyboard leaves enough room", () => {
    emitKeyboardEvent("keyboardWillShow", 500 * fontScale);

    expect(screen.getByText(PROFIT_CAPTION)).toBeOnTheScreen();
});

test("hides the live profit while the keyboard leaves little room for the fields", () => {
    emitKeyboardEvent("keyboardWillShow", 300 * fontScale);

    expect(screen.queryByText(PROFIT_CAPTION)).toBeNull();
});
