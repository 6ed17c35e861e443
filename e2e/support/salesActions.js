import { expect } from "./fixtures";
import { fillFields, getButton, getTextbox } from "./locators";

/** Returns the rows of the sales list that is on screen. */
export const getSaleRows = page => page.getByRole("button", { name: /, profit [+−]?\S*\d/ });

/** Resolves to the item names of the rendered rows, from top to bottom. */
export const listRowNames = page =>
    getSaleRows(page).evaluateAll(rows =>
        rows
            .map(row => ({ top: row.getBoundingClientRect().top, label: row.ariaLabel }))
            .sort((left, right) => left.top - right.top)
            .map(row => row.label.split(", ")[0]),
    );

/** Asserts the footer; `totals` holds any of `sales`, `cost` and `profit` as displayed. */
export const expectTotals = async (page, totals) => {
    for (const [label, amount] of Object.entries(totals)) {
        const name = `Total ${label} ${amount}`;
        await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
    }
};

/** Types `name` into the picker behind the select field `label` and accepts it. */
export const typeName = async (page, label, name) => {
    await getButton(page, new RegExp(`^${label}, `)).click();
    await getTextbox(page, "Search or type a new one").fill(name);
    await page.keyboard.press("Enter");
};

/** Opens the editor on a new sale of `itemName` and fills `textsByLabel`. */
export const startSale = async (page, itemName, textsByLabel) => {
    await getButton(page, "Add a sale").click();
    await typeName(page, "Item", itemName);
    await fillFields(page, textsByLabel);
};

export const addSale = async (page, itemName, textsByLabel) => {
    await startSale(page, itemName, textsByLabel);
    await getButton(page, "Save").click();
};

export const swipeLeft = async row => {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const { mouse } = row.page();
    await mouse.move(x + width - 20, y + height / 2);
    await mouse.down();
    await mouse.move(x + 20, y + height / 2, { steps: 12 });
    await mouse.up();
};

export const longPress = row => row.click({ delay: 800 });
