import { expect, test } from "./support/fixtures";
import { fillFields, getButton, getRadio, getSheet, getTextbox } from "./support/locators";
import {
    addSale,
    expectTotals,
    getSaleRows,
    listRowNames,
    longPress,
    swipeLeft,
} from "./support/salesActions";

const MUG_SALE = {
    itemName: "Mug",
    quantity: "2",
    unitPrice: "15.00",
    unitCost: "9.00",
    fees: "1.00",
};
const CHANNELS = ["Etsy", "eBay", "Market stall"];
const TEN_SALES = [40, 5, 25, 10, 35, 15, 50, 20, 45, 30].map((price, index) => ({
    itemName: `Print ${index}`,
    unitPrice: `${price}.00`,
    channel: CHANNELS[index % 3],
    soldAt: `2027-01-0${1 + (index % 9)}T12:00:00`,
}));

test("a new sale shows its profit in the list and the footer", async ({ page, openApp }) => {
    await openApp();
    await expect(page.getByText("No sales yet")).toBeVisible();
    await addSale(page, "Mug", {
        Quantity: "2",
        "Unit price": "15",
        "Unit cost": "9",
        Fees: "1",
        Shipping: "0",
    });
    await expect(getSaleRows(page)).toContainText("+$11.00");
    await expectTotals(page, { sales: "$30.00", cost: "$19.00", profit: "$11.00" });
});

test("totals follow an edit, a swipe to delete and its undo", async ({ page, openApp }) => {
    await openApp({ sales: [MUG_SALE] });
    await getSaleRows(page).click();
    await fillFields(page, { Quantity: "3" });
    await getButton(page, "Save").click();
    await expectTotals(page, { sales: "$45.00", profit: "$17.00" });
    await swipeLeft(getSaleRows(page));
    await expectTotals(page, { sales: "$0.00", profit: "$0.00" });
    await getButton(page, "Undo").click();
    await expectTotals(page, { sales: "$45.00", profit: "$17.00" });
    await expect(getSaleRows(page)).toBeInViewport({ ratio: 1 });
});

test("the undo message does not cover an open sheet", async ({ page, openApp }) => {
    await openApp({ sales: [MUG_SALE] });
    await swipeLeft(getSaleRows(page));
    await page.getByRole("status").waitFor();

    await getButton(page, "Sort and filter").click();

    const sheetBox = await page.getByRole("dialog").boundingBox();
    const toastBox = await page.getByRole("status").boundingBox();
    expect(toastBox.y + toastBox.height).toBeLessThan(sheetBox.y);
});

test("a channel filter sorted by profit lists only that channel, highest first", async ({
    page,
    openApp,
}) => {
    await openApp({ sales: TEN_SALES });
    await getButton(page, "Sort and filter").click();
    await getRadio(page, "Profit").click();
    await getRadio(page, "Etsy").click();
    await getButton(page, "Show 4 records").click();
    await expect
        .poll(() => listRowNames(page))
        .toEqual(["Print 6", "Print 0", "Print 9", "Print 3"]);
});

test("removing a filter chip shows the other sales again", async ({ page, openApp }) => {
    await openApp({ sales: TEN_SALES });
    await getButton(page, "Sort and filter").click();
    await getRadio(page, "eBay").click();
    await getButton(page, "Show 3 records").click();
    await expectTotals(page, { sales: "$60.00" });
    await getButton(page, "Remove eBay").click();
    await expectTotals(page, { sales: "$275.00" });
});

test("a search without a match in the period can widen to all time", async ({ page, openApp }) => {
    await openApp({ sales: [MUG_SALE, { itemName: "Crème jug", soldAt: "2025-06-01T12:00:00" }] });
    await getButton(page, "Search").click();
    await getTextbox(page, "Search sales").fill("CRÈME");
    await getButton(page, "Search all time").click();
    await expect.poll(() => listRowNames(page)).toEqual(["Crème jug"]);
});

test("profit is compared with the same days of the previous month", async ({ page, openApp }) => {
    await openApp({
        sales: [
            MUG_SALE,
            { unitPrice: "10.00", soldAt: "2026-12-10T23:00:00" },
            { unitPrice: "500.00", soldAt: "2026-12-11T00:00:00" },
        ],
    });
    await expect(page.getByText("profit · 37% margin · up 10% on Dec 1–10")).toBeVisible();
});

test("a slow query leaves no figure or row of the previous period", async ({ page, openApp }) => {
    const device = await openApp({ sales: [MUG_SALE] });
    await expectTotals(page, { profit: "$11.00" });
    await device.control("sqlite.setFault", "stall");

    await getButton(page, "Previous period").click();

    await expect(page.getByText("$11.00")).toHaveCount(0);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

test("Retry loads the totals as well as the rows", async ({ page, openApp }) => {
    const device = await openApp({ sales: [MUG_SALE] });
    await expectTotals(page, { profit: "$11.00" });
    await device.control("sqlite.setFault", "fail");
    await getRadio(page, "Year").click();
    await getButton(page, "Retry").waitFor();
    await device.control("sqlite.setFault", null);

    await getButton(page, "Retry").click();

    await expectTotals(page, { profit: "$11.00" });
});

test("the period label jumps to any date", async ({ page, openApp }) => {
    const device = await openApp({ sales: [{ itemName: "Vase", soldAt: "2024-03-05T12:00:00" }] });
    await getButton(page, /^January 2027/).click();
    await device.pickDateTime("2024-03-20");
    await expect.poll(() => listRowNames(page)).toEqual(["Vase"]);
});

test("selected records are deleted together", async ({ page, openApp }) => {
    await openApp({ sales: [MUG_SALE, { itemName: "Bowl" }, { itemName: "Vase" }] });
    await longPress(getButton(page, /^Mug, /));
    await getButton(page, /^Bowl, /).click();
    await getButton(page, "Delete").click();
    await expect.poll(() => listRowNames(page)).toEqual(["Vase"]);
});

test("selected records take a channel together", async ({ page, openApp }) => {
    await openApp({
        sales: [MUG_SALE, { itemName: "Bowl" }, { itemName: "Vase", channel: "Etsy" }],
    });
    await longPress(getButton(page, /^Mug, /));
    await getButton(page, /^Bowl, /).click();
    await getButton(page, "Set channel").click();
    await getRadio(getSheet(page, "Set channel"), "Etsy").click();
    await expect(getSaleRows(page).filter({ hasText: "Etsy" })).toHaveCount(3);
});

test("scrolling a long list down and back up keeps its position", async ({ page, openApp }) => {
    test.slow();
    const saleCount = 320;
    const sales = Array.from({ length: saleCount }, (_, index) => ({
        itemName: `Print ${index}`,
        soldAt: Date.UTC(2027, 0, 10) - index * 30 * 60_000,
    }));
    await openApp({ sales });
    const stops = Array.from({ length: saleCount / 5 }, (_, index) => index * 5);

    // The next stop is rendered only while the list stays near the last one, so a jump fails here.
    for (const index of [...stops, ...[...stops].reverse()]) {
        const row = page.getByText(`Print ${index}`, { exact: true });
        await row.evaluate(node => node.scrollIntoView({ block: "center" }));
        await expect(row).toBeInViewport();
    }
});

test("totals in the billions keep their type size on a small phone", async ({ page, openApp }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await openApp({ sales: Array(4).fill({ unitPrice: "899999999.99" }) });

    const total = page.getByRole("group", { name: /^Total sales/ });
    await expect(total.getByText("$3,599,999,999.96")).toHaveCSS("font-size", "15px");
});

test("on a tablet a record opens beside the list", async ({ page, openApp }) => {
    await page.setViewportSize({ width: 1024, height: 768 });
    await openApp({ sales: [MUG_SALE] });
    await getSaleRows(page).click();
    await expect(getTextbox(page, "Quantity")).toHaveValue("2");
    await fillFields(page, { Quantity: "3" });
    await getButton(page, "Save").click();
    await expectTotals(page, { sales: "$45.00" });
});
