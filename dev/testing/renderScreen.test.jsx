import { screen } from "@testing-library/react-native";
import { MoneyText } from "../../src/Components/MoneyText";
import { Sheet } from "../../src/Components/Overlays/Sheet";
import { renderScreen } from "./renderScreen";

const TotalSheet = () => (
    <Sheet title="Total">
        <MoneyText amount="12.5" />
    </Sheet>
);

test("a screen's sheet is drawn with the seeded settings", async () => {
    await renderScreen(TotalSheet, { settings: { currencyCode: "GBP", currencySymbol: "£" } });

    expect(await screen.findByText("£12.50")).toBeOnTheScreen();
});
