import { expect, test } from "./support/fixtures";
import {
    answerDialog,
    fillFields,
    getButton,
    getHeading,
    getRadio,
    getTextbox,
} from "./support/locators";

const MUG_SALE = {
    itemName: "Mug",
    quantity: "2",
    unitPrice: "15.00",
    unitCost: "9.00",
    fees: "1.00",
};
const CUP_SALE = { itemName: "Cup", unitPrice: "30.00", unitCost: "4.00" };

const getItemRows = page => getButton(page, /, [\d.,]+ sold, profit /);
const getItemRow = (page, name) =>
    getItemRows(page).filter({ has: page.getByText(name, { exact: true }) });

const openItems = async ({ page, openApp }, seed) => {
    await openApp(seed);
    await getButton(page, "Items").click();
};

const editItem = async (page, name, textsByLabel) => {
    await getItemRow(page, name).click();
    await fillFields(page, textsByLabel);
    await getButton(page, "Save").click();
};

const mergeCupIntoMug = async page => {
    await getItemRow(page, "Cup").click();
    await getButton(page, /^Merge into another item/).click();
    await getRadio(page, "Mug").click();
    await answerDialog(page, "Merge");
};

test("an added item is listed with its default price and cost", async ({ page, openApp }) => {
    await openItems({ page, openApp });
    await getButton(page, "Add item").click();
    await fillFields(page, { Name: "Mug", "Default price": "12,5", "Default cost": ".47" });
    await getButton(page, "Save").click();

    await expect(getItemRow(page, "Mug")).toContainText("$12.50 · cost $0.47");
});

test("an item shows its units sold and profit", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { sales: [MUG_SALE, MUG_SALE] });

    await expect(getItemRow(page, "Mug")).toHaveAccessibleName(/4 sold, profit \+\$22\.00$/);
});

test("a name that differs only in case is refused at the field", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { items: [{ name: "Crème jar" }, { name: "Mug" }] });
    await editItem(page, "Mug", { Name: "CRÈME JAR" });

    await expect(page.getByRole("alert")).toHaveText("You already have an item with this name");
    await expect(getTextbox(page, "Name")).toHaveValue("CRÈME JAR");
});

test("past sales show an item's new name", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { sales: [MUG_SALE] });
    await editItem(page, "Mug", { Name: "Stoneware mug" });
    await getItemRow(page, "Stoneware mug").waitFor();
    await getButton(page, "Back").click();

    await expect(getButton(page, /^Stoneware mug.*\$30\.00/)).toBeVisible();
});

test("past sales keep their money when the default price changes", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { sales: [MUG_SALE] });
    await editItem(page, "Mug", { "Default price": "99" });
    await expect(getItemRow(page, "Mug")).toContainText("$99.00");
    await getButton(page, "Back").click();

    await expect(getButton(page, /^Mug.*\$30\.00.*\$11\.00/)).toBeVisible();
});

test("leaving the editor with edits asks first and keeps them", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { items: [{ name: "Mug" }] });
    await getItemRow(page, "Mug").click();
    await fillFields(page, { SKU: "MUG-01" });
    await getButton(page, "Back").click();
    await answerDialog(page, "Keep editing");

    await expect(getTextbox(page, "SKU")).toHaveValue("MUG-01");
});

test("discarding edits returns to the unchanged list", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { items: [{ name: "Mug" }] });
    await getItemRow(page, "Mug").click();
    await fillFields(page, { Name: "Bowl" });
    await getButton(page, "Back").click();
    await answerDialog(page, "Discard");

    await expect(getItemRows(page)).toHaveText([/Mug/]);
});

test("the return key moves to the next field", async ({ page, openApp }) => {
    await openItems({ page, openApp });
    await getButton(page, "Add item").click();
    await getTextbox(page, "Name").press("Enter");

    await expect(getTextbox(page, "Default price")).toBeFocused();
});

test("an unused item is deleted, and Undo brings it back", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { items: [{ name: "Mug" }] });
    await getItemRow(page, "Mug").click();
    await getButton(page, "Delete item").click();
    await answerDialog(page, "Delete");
    await expect(getHeading(page, "No items yet")).toBeVisible();

    await getButton(page, "Undo").click();
    await expect(getItemRow(page, "Mug")).toBeVisible();
});

test("deleting an item in use offers to archive it", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { sales: [MUG_SALE] });
    await getItemRow(page, "Mug").click();
    await getButton(page, "Delete item").click();
    await answerDialog(page, "Archive");
    await getButton(page, "Back").click();

    await expect(getHeading(page, "1 archived item")).toBeVisible();
});

test("an archived item can be unarchived", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { items: [{ name: "Mug", archived: true }] });
    await getItemRow(page, "Mug").click();
    await getButton(page, /^Unarchive/).click();
    await getButton(page, "Back").click();

    await expect(getHeading(page, "1 item")).toBeVisible();
});

test("merged items share their sales", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { sales: [MUG_SALE, CUP_SALE] });
    await mergeCupIntoMug(page);

    await expect(getItemRows(page)).toHaveText([/Mug.*\+\$37\.003 sold/]);
});

test("Undo gives merged items their own sales again", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { sales: [MUG_SALE, CUP_SALE] });
    await mergeCupIntoMug(page);
    await getButton(page, "Undo").click();

    await expect(getItemRow(page, "Cup")).toContainText("+$26.00");
    await expect(getItemRow(page, "Mug")).toContainText("+$11.00");
});

test("search finds an item by its SKU", async ({ page, openApp }) => {
    await openItems(
        { page, openApp },
        { items: [{ name: "Bowl" }, { name: "Mug", sku: "ST-12" }] },
    );
    await getTextbox(page, "Search name or SKU").fill("st-1");

    await expect(getItemRows(page)).toHaveText([/Mug/]);
});

test("View sales lists only that item's sales", async ({ page, openApp }) => {
    await openItems({ page, openApp }, { sales: [MUG_SALE, CUP_SALE] });
    await getItemRow(page, "Mug").click();
    await getButton(page, /^View sales/).click();

    await expect(getButton(page, /^(Mug|Cup).*\$30\.00/)).toHaveText([/Mug/]);
});

test("sales without a cost raise a banner that leads to adding costs", async ({
    page,
    openApp,
}) => {
    await openItems({ page, openApp }, { sales: [{ unitPrice: "15.00", isCostMissing: true }] });
    await expect(page.getByText("1 sale has no cost")).toBeVisible();
    await getButton(page, "Add costs").click();

    await expect(getHeading(page, "Add costs")).toBeVisible();
});
