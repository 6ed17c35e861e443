import { expect, test } from "./support/fixtures";
import { getButton, getHeading, getRadio } from "./support/locators";
import { expectTotals } from "./support/salesActions";
import {
    choosePreset,
    filterByChannel,
    openRangeSheet,
    openSummary,
} from "./support/summaryActions";

const MONDAY = 1;

const getLine = (page, name) => page.getByRole("group", { name, exact: true });

const getRankingRows = page => page.getByRole("button", { name: / units? · / });

test("a Sunday sale changes week with the first day of the week", async ({ page, openApp }) => {
    const sales = [{ soldAt: "2027-01-03T12:00", unitPrice: "30.00" }];
    await openSummary(page, openApp, { sales, settings: { weekStart: MONDAY } });
    await getRadio(page, "Week").click();
    await expect(getButton(page, /^Dec 28, 2026 – Jan 3, 2027, \$30.00 sales/)).toBeVisible();

    await getButton(page, "Back").click();
    await getButton(page, "Settings").click();
    await getButton(page, /^First day of week/).click();
    await getRadio(page, "Sunday").click();
    await getButton(page, "Back").click();
    await getButton(page, "Summary").click();
    await getRadio(page, "Week").click();

    await expect(getButton(page, /^Jan 3 – Jan 9, 2027, \$30.00 sales/)).toBeVisible();
});

test("a month without sales shows as zero", async ({ page, openApp }) => {
    await openSummary(page, openApp);

    await expect(
        getButton(page, "October 2026, $0.00 sales · $0.00 cost, profit $0.00"),
    ).toBeVisible();
});

test("a period opens a list with the same filter and totals", async ({ page, openApp }) => {
    await openSummary(page, openApp);
    await filterByChannel(page, "Etsy");

    await getButton(page, "December 2026, $30.00 sales · $19.00 cost, profit $11.00").click();

    await expect(getHeading(page, "December 2026")).toBeVisible();
    await expectTotals(page, { sales: "$30.00", cost: "$19.00", profit: "$11.00" });
});

test("a ranking row opens its sales", async ({ page, openApp }) => {
    await openSummary(page, openApp);
    await getRadio(page, "Channels").click();

    await getButton(page, "No channel, 1 unit · $50.00 sales · 90% margin, profit $45.00").click();

    await expectTotals(page, { sales: "$50.00", cost: "$5.00", profit: "$45.00" });
});

test("a ranking row's list loses its title with its filter", async ({ page, openApp }) => {
    await openSummary(page, openApp);
    await getRadio(page, "Channels").click();
    await getButton(page, /^Etsy, /).click();

    await getButton(page, "Remove Etsy").click();

    await expect(getHeading(page, "Sales")).toBeVisible();
});

test("Least profit puts the loss first", async ({ page, openApp }) => {
    await openSummary(page, openApp);
    await getRadio(page, "Items").click();

    await getRadio(page, "Least profit").click();

    await expect(getRankingRows(page).first()).toHaveAccessibleName(/^Vase, .* profit −\$3.20$/);
});

test("Show more extends a ranking", async ({ page, openApp }) => {
    const sales = Array.from({ length: 13 }, (_, index) => ({ customer: `Buyer ${index}` }));
    await openSummary(page, openApp, { sales });
    await getRadio(page, "Customers").click();
    await expect(getRankingRows(page)).toHaveCount(12);

    await getButton(page, "Show more").click();

    await expect(getRankingRows(page)).toHaveCount(13);
});

test("the profit and loss names each expense", async ({ page, openApp }) => {
    await openSummary(page, openApp);

    await expect(getLine(page, "Stall fee −$5.00")).toBeVisible();
    await expect(getLine(page, "Profit $52.80")).toBeVisible();
});

test("the note on sales without cost leads to adding costs", async ({ page, openApp }) => {
    await openSummary(page, openApp);
    await expect(page.getByText("1 sale has no cost")).toBeVisible();

    await getButton(page, "Add costs").click();

    await expect(getHeading(page, "Add costs")).toBeVisible();
});

test("a custom range cuts its first and last period", async ({ page, openApp }) => {
    const device = await openSummary(page, openApp);
    await openRangeSheet(page);
    await getButton(page, /^From, /).click();
    await device.pickDateTime("2026-12-10");

    await getButton(page, "Use these dates").click();

    await expect(getButton(page, /^Dec 10 – Dec 31, 2026, \$50.00 sales/)).toBeVisible();
});

test("a custom range cannot end before it starts", async ({ page, openApp }) => {
    const device = await openSummary(page, openApp);
    await openRangeSheet(page);

    await getButton(page, /^To, /).click();
    await device.pickDateTime("2020-01-01");

    await expect(getButton(page, "Use these dates")).toBeDisabled();
});

test("an empty range leads to all time", async ({ page, openApp }) => {
    await openSummary(page, openApp);
    await getButton(page, "Previous period").click();

    await getButton(page, "Show all time").click();

    await expectTotals(page, { profit: "$52.80" });
});

test("too many weeks are refused with advice", async ({ page, openApp }) => {
    await openSummary(page, openApp, { sales: [{ soldAt: "1990-01-01T12:00" }, {}] });
    await choosePreset(page, "All time");

    await getRadio(page, "Week").click();

    await expect(page.getByText("Too many weeks to show")).toBeVisible();
});

for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu"]) {
    test.describe(`in ${timezoneId}`, () => {
        test.use({ timezoneId });

        test("sales around midnight fall in their local month", async ({ page, openApp }) => {
            const sales = [
                { soldAt: "2026-12-31T23:55", unitPrice: "1.00" },
                { soldAt: "2027-01-01T00:05", unitPrice: "2.00" },
            ];
            await openSummary(page, openApp, { sales });

            await expect(getButton(page, /^December 2026, \$1.00 sales/)).toBeVisible();
            await expect(getButton(page, /^January 2027, \$2.00 sales/)).toBeVisible();
        });
    });
}

test("a slow query leaves no total of the previous dates", async ({ page, openApp }) => {
    const device = await openSummary(page, openApp);
    await getRadio(page, "Periods").waitFor();
    await device.control("sqlite.setFault", "stall");

    await getButton(page, "Previous period").click();

    await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toBeVisible();
    await expect(page.getByRole("group", { name: /^Total / })).toHaveCount(0);
});
