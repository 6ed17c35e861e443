import { expect, test } from "./support/fixtures";
import { getButton, getRadio } from "./support/locators";
import { getSaleRows, listRowNames } from "./support/salesActions";

for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"]) {
    test.describe(timezoneId, () => {
        test.use({ timezoneId });

        test("sales at 00:05 and 23:55 are listed on their local day", async ({
            page,
            openApp,
        }) => {
            await openApp({
                sales: [
                    { itemName: "Day before", soldAt: "2027-01-09T23:55:00" },
                    { itemName: "Early", soldAt: "2027-01-10T00:05:00" },
                    { itemName: "Late", soldAt: "2027-01-10T23:55:00" },
                    { itemName: "Day after", soldAt: "2027-01-11T00:05:00" },
                ],
            });
            await getRadio(page, "Day").click();
            await expect.poll(() => listRowNames(page)).toEqual(["Late", "Early"]);
        });
    });
}

test.describe("past midnight", () => {
    test.beforeEach(async ({ page, openApp }) => {
        const device = await openApp({ sales: [{ itemName: "Mug" }] });
        await getRadio(page, "Day").click();
        await expect(getSaleRows(page)).toHaveCount(1);
        await device.control("clock.setTime", "2027-01-11T00:01:00");
    });

    test("Today moves on while the app stays open", async ({ page }) => {
        await expect(page.getByText("Nothing in this period")).toBeVisible({ timeout: 20_000 });
    });

    test("a new sale takes the new date", async ({ page }) => {
        await getButton(page, "Add a sale").click();
        await expect(getButton(page, "Date, Jan 11, 2027")).toBeVisible();
    });
});
