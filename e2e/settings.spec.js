import { expect, test } from "./support/fixtures";
import {
    answerDialog,
    fillFields,
    getButton,
    getHeading,
    getRadio,
    getSheet,
    getTextbox,
} from "./support/locators";

const ETSY = { name: "Etsy", feePercent: "9.5", feeFixed: "0.45" };

const getRow = (page, title) => getButton(page, new RegExp(`^${title},`));

/** Launches the app with `seed` and presses the settings row `title`. */
const openSetting = async ({ page, openApp }, title, seed) => {
    const device = await openApp(seed);
    await getButton(page, "Settings").click();
    await getRow(page, title).click();
    return device;
};

const chooseCurrency = async (page, searchText, optionName) => {
    await getRow(getSheet(page, "Currency"), "Currency").click();
    await getTextbox(page, "Search name or code").fill(searchText);
    await getRadio(page, optionName).click();
};

test("a chosen currency brings its symbol and decimals", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Currency");
    await chooseCurrency(page, "yen", /^JPY/);
    await getButton(page, "Save").click();

    await expect(getButton(page, "Currency, JPY · ¥1,235")).toBeVisible();
});

test("the symbol and decimals can be edited", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Currency");
    await fillFields(page, { Symbol: "US$" });
    await getRadio(page, "3").click();
    await getButton(page, "Save").click();

    await expect(getButton(page, "Currency, USD · US$1,234.560")).toBeVisible();
});

test("changing the currency converts no amount", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Currency", { sales: [{ unitPrice: "15.00" }] });
    await chooseCurrency(page, "eur", /^EUR/);
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();

    await expect(getButton(page, /^Mug.*€15\.00/)).toBeVisible();
});

for (const [title, option, expectedValue] of [
    ["First day of week", "Saturday", "Saturday"],
    ["Date format", "2027-01-10, Year first", "2027-01-10"],
    ["Time format", "14:35, 24-hour", "14:35"],
]) {
    test(`"${title}" keeps its choice after a relaunch`, async ({ page, openApp }) => {
        const device = await openSetting({ page, openApp }, title);
        await getRadio(page, option).click();
        await expect(getRow(page, title)).toContainText(expectedValue);
        await device.relaunch();
        await getButton(page, "Settings").click();

        await expect(getRow(page, title)).toContainText(expectedValue);
    });
}

test("a new sale starts with the configured defaults", async ({ page, openApp }) => {
    const items = [{ name: "Mug", defaultPrice: "15.00" }];
    await openSetting({ page, openApp }, "New sale defaults", { items });
    await getRow(page, "Item").click();
    await getRadio(page, "Mug").click();
    await getButton(page, "Increase by one").click();
    await getRow(page, "Channel").click();
    await getTextbox(page, "Search or add a channel").fill("Craft fair");
    await getButton(page, "Add “Craft fair”").click();
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();
    await getButton(page, "Add").click();

    await expect(getRow(page, "Item")).toContainText("Mug");
    await expect(getTextbox(page, "Quantity")).toHaveValue("2");
    await expect(getRadio(page, "Craft fair")).toBeChecked();
});

test("the report email is saved", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Report email");
    await fillFields(page, { "Email address": " books@example.com " });
    await getButton(page, "Save").click();

    await expect(getButton(page, "Report email, books@example.com")).toBeVisible();
});

test("an invalid report email is refused at the field", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Report email");
    await fillFields(page, { "Email address": "books@example" });
    await getButton(page, "Save").click();

    await expect(page.getByRole("alert")).toHaveText("Enter an address like name@example.com");
});

test("typing in a sheet keeps the cursor where it is", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Report email", {
        settings: { defaultEmail: "@example.com" },
    });
    const field = getTextbox(page, "Email address");
    await field.press("Home");
    await field.pressSequentially("books");

    await expect(field).toHaveValue("books@example.com");
});

test("closing a sheet with edits asks before discarding them", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Report email");
    await fillFields(page, { "Email address": "books@example.com" });
    await getButton(page, "Close").click();
    await answerDialog(page, "Discard");

    await expect(getButton(page, "Report email, Not set")).toBeVisible();
});

test("dragging a sheet down closes it", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Date format");
    await getHeading(page, "Date format").hover();
    await page.mouse.down();
    await page.mouse.move(100, page.viewportSize().height - 10, { steps: 4 });
    await page.mouse.up();

    await expect(getSheet(page, "Date format")).toBeHidden();
});

test("an added channel fee is listed", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Channel fees");
    await getButton(page, "Add channel").click();
    await fillFields(page, {
        "Channel name": "Etsy",
        "Percent of sale": "9,5",
        "Fixed fee": ".45",
    });
    await expect(page.getByText("A $100.00 sale has $9.95 in fees.")).toBeVisible();
    await getButton(page, "Save").click();

    await expect(getButton(page, "Etsy, 9.5% + $0.45")).toBeVisible();
});

test("a renamed channel fee replaces the old one", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Channel fees", { channels: [ETSY] });
    await getRow(page, "Etsy").click();
    await fillFields(page, { "Channel name": "Depop" });
    await getButton(page, "Save").click();

    await expect(getButton(page, /9\.5% \+ \$0\.45$/)).toHaveText([/Depop/]);
});

test("a channel fee is deleted, and Undo brings it back", async ({ page, openApp }) => {
    await openSetting({ page, openApp }, "Channel fees", { channels: [ETSY] });
    await getRow(page, "Etsy").click();
    await getButton(page, "Delete").click();
    await expect(getHeading(page, "No channel fees yet")).toBeVisible();

    await getButton(page, "Undo").click();
    await expect(getButton(page, "Etsy, 9.5% + $0.45")).toBeVisible();
});
