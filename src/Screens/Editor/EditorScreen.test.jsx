import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { EditorScreen } from "./EditorScreen";

test("a full disk shows an error and keeps the draft", async () => {
    // The table's one page has no room for a second record with this note.
    const note = "€".repeat(2000);
    const { services } = await renderScreen(EditorScreen, {
        items: [{ name: "Mug", defaultPrice: "28.00" }],
        sales: [{ note }],
    });
    // SQLite raises the limit to the current size, so the file cannot grow.
    await services.database.query("PRAGMA max_page_count = 1");

    fireEvent.press(await screen.findByRole("button", { name: "Mug" }));
    fireEvent.changeText(screen.getByLabelText("Note"), note);
    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue(note);
});
