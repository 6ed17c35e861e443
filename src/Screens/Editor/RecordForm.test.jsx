import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { emitKeyboardEvent } from "../../../dev/testing/keyboardEvents";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { EditorScreen } from "./EditorScreen";

const PROFIT_CAPTION = /^profit on/;
const { fontScale } = Dimensions.get("window");

beforeEach(async () => {
    await renderScreen(EditorScreen, {
        channels: [{ name: "Etsy", feePercent: "0", feeFixed: "0" }],
    });
    // The channel chips come from the form's last query.
    await screen.findByRole("radio", { name: "Etsy" });
});

test("keeps the live profit while the keyboard leaves enough room", () => {
    emitKeyboardEvent("keyboardWillShow", 500 * fontScale);

    expect(screen.getByText(PROFIT_CAPTION)).toBeOnTheScreen();
});

test("hides the live profit while the keyboard leaves little room for the fields", () => {
    emitKeyboardEvent("keyboardWillShow", 300 * fontScale);

    expect(screen.queryByText(PROFIT_CAPTION)).toBeNull();
});
