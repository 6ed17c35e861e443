import { expect } from "./fixtures";
import { getButton } from "./locators";

export const SHEET_WITH_BAD_DATE = {
    name: "market-days.csv",
    content: [
        "Date,Item,Quantity,Price,Cost",
        "01/02/2023,Mug,2,15.00,9.00",
        "02/02/2023,Bowl,1,24.00,10.00",
        "31/02/2023,Vase,1,40.00,12.00",
        "03/02/2023,Plate,3,12.00,5.00",
        "04/02/2023,Jug,1,30.00,11.00",
    ].join("\n"),
};

export const openImport = page => getButton(page, "Import").first().click();

/** Picks `file`, a path or `{name, content}`, on the first or the last step. */
export const pickImportFile = (device, file) =>
    device.pickFile(getButton(device.page, /^(Pick a file|Import another file)$/), file);

export const openMapping = async (device, file) => {
    await pickImportFile(device, file);
    await getButton(device.page, "Continue").click();
};

export const getImportButton = page => page.getByRole("button", { name: /^Import [\d,]+ rows?$/ });

export const importFile = async (device, file) => {
    await openMapping(device, file);
    await getImportButton(device.page).click();
    await expect(device.page.getByText("Step 4 of 4")).toBeVisible();
};

/** Asserts the result's tiles; `counts` holds any of `Added`, `Skipped` and `Failed`. */
export const expectCounts = async (page, counts) => {
    for (const [label, count] of Object.entries(counts)) {
        await expect(
            page.getByRole("group", { name: `${label} ${count}`, exact: true }),
        ).toBeVisible();
    }
};

/** Returns a sheet that takes seconds to import. */
export const createLargeSheet = () => {
    const rows = Array.from(
        { length: 60000 },
        (value, index) => `2026-03-14,Item ${index % 500},${index}.50`,
    );
    return { name: "large.csv", content: ["Date,Item,Price", ...rows].join("\n") };
};
