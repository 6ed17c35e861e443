import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { updateRecords } from "../../Database/recordWriter";
import { getSale } from "../../Database/salesRepository";
import { SALES_TABLE } from "../../Database/tables";
import { Editor } from "./Editor";

const SaleEditor = () => (
    <Editor request={{ saleId: "1" }} onDone={() => {}} onDirtyChange={() => {}} />
);

test("a record that changes under a draft keeps both that change and the typed one", async () => {
    const { services } = await renderScreen(SaleEditor, {
        sales: [{ id: "1", itemName: "Mug", unitPrice: "28.00" }],
    });
    const { database } = services;
    fireEvent.changeText(await screen.findByLabelText("Note"), "Gift");

    await act(() =>
        database.transaction(transaction =>
            updateRecords(transaction, SALES_TABLE, ["1"], { unitCost: "9.00" }),
        ),
    );
    await screen.findByDisplayValue("9.00");
    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    await waitFor(async () =>
        expect(await getSale(database, "1")).toMatchObject({ note: "Gift", unitCost: "9.00" }),
    );
});
