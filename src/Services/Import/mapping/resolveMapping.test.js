import { readSample, startImportDevice } from "../../../../dev/testing/startImportDevice";
import { resolveMapping } from "./resolveMapping";

const resolveText = async (content, device) => {
    const { database, readTable } = device ?? (await startImportDevice());
    return resolveMapping(database, await readTable(content));
};

const createSheet = (dates, prices = ["1"]) =>
    ["Date;Item;Price", ...dates.flatMap(date => prices.map(price => `${date};Mug;${price}`))].join(
        "\n",
    );

const listOpenQuestions = ({ questions }) =>
    questions.filter(({ answer }) => answer === null).map(({ choiceName }) => choiceName);

const guessColumnNames = async headers => {
    const { columnMap } = await resolveText(`${headers.join()}\n2025-03-14`);
    return Object.fromEntries(
        Object.entries(columnMap).map(([role, indexes]) => [
            role,
            indexes.map(index => headers[index]).join(),
        ]),
    );
};

test.each([
    ["dmy", ["01/02/2025", "13/02/2025"]],
    ["mdy", ["01/02/2025", "2/13/25"]],
    ["dmy", ["01/02/2023", "31/02/2023"]],
    ["mdy", ["01/15/2023", "01/16/2023", "31/02/2023"]],
])("the date order is %s for %j", async (dateOrder, dates) => {
    expect(await resolveText(createSheet(dates))).toMatchObject({ dateOrder, questions: [] });
});

test("3.000 is three thousand beside 1.111,11", async () => {
    const mapping = await resolveText(createSheet(["2025-03-14"], ["3.000", "1.111,11"]));

    expect(mapping).toMatchObject({ decimalMark: ",", questions: [] });
});

test("a column keeps its decimal mark when a spreadsheet converted only the others", async () => {
    const device = await startImportDevice();

    await device.importText("Date;Item;Quantity;Price;Fees\n2025-03-14;Mug;2,0;1,365.80;0,50");

    expect((await device.getTotals()).totalProfit).toBe("2731.10");
});

test("one stray decimal point does not turn a column's thousands into fractions", async () => {
    const device = await startImportDevice();
    const rows = ["1.250", "2.000", "4.5"].map(price => `2025-03-14;Mug;${price};0,50`);

    const { failures } = await device.importText(["Date;Item;Price;Fees", ...rows].join("\n"));

    expect(failures).toMatchObject([{ reason: "invalid number", value: "4.5" }]);
});

test.each([
    [["dateOrder"], createSheet(["01/02/2025"])],
    [["dateOrder"], createSheet(["25/03/02", "25/03/14"])],
    [[], createSheet(["02/02/2025"])],
    [["decimalMark"], createSheet(["2025-03-14"], ["1,250", "7"])],
    [["isCurrencyAccepted"], createSheet(["2025-03-14"], ["£4.50", "7"])],
    [["isCurrencyAccepted"], readSample("amazon-transactions-de.csv")],
    [[], createSheet(["2025-03-14"], ["$4.50", "#DIV/0!"])],
    [["areNegativeChargesCosts"], `Date,Item,Price,Fees\n${"2025-03-14,Mug,9,-1\n".repeat(3)}`],
])("the open questions are %j (%#)", async (expected, content) => {
    expect(listOpenQuestions(await resolveText(content))).toEqual(expected);
});

test("a marketplace's known date order settles an ambiguous file", async () => {
    const [header, ...rows] = readSample("etsy-orders.csv").trim().split("\n");

    const mapping = await resolveText(`${header}\n${rows.at(-1)}`);

    expect([mapping.dateOrder, listOpenQuestions(mapping)]).toEqual(["mdy", []]);
});

test("a date order is remembered for the same columns in any sequence", async () => {
    const device = await startImportDevice();
    await device.importText(createSheet(["13/02/2025"]));

    const mapping = await resolveText("ITEM,PRICE,DATE\nMug,1,01/02/2025", device);

    expect(mapping).toMatchObject({ columnMap: { date: [2] }, questions: [{ answer: "dmy" }] });
});

test("the sale date is taken and the purchase date and profit are not", async () => {
    expect(
        await guessColumnNames([
            "purchase_date",
            "sold_date",
            "item",
            "purchase_price",
            "sale_price",
            "profit",
        ]),
    ).toEqual({
        date: "sold_date",
        item: "item",
        unitCost: "purchase_price",
        price: "sale_price",
    });
});

test("several columns map to fees, but no percentage or shipping fee", async () => {
    const columns = await guessColumnNames([
        "Date",
        "Item",
        "Price",
        "eBay fee",
        "Ad Fees ($)",
        "Fee %",
        "Shipping fee",
    ]);

    expect(columns).toMatchObject({ fees: "eBay fee,Ad Fees ($)", shipping: "Shipping fee" });
});

test.each([
    ["a date", "2025-03-20", { date: [1] }],
    ["a channel", "eBay", { date: [0], channel: [1] }],
])("“Sold on” is %s when its values are", async (name, value, columnMap) => {
    expect(await resolveText(`Date,Sold on,Item,Price\n2025-03-14,${value},Mug,9`)).toMatchObject({
        columnMap,
    });
});

test("a list of names without dates is taken for items", async () => {
    expect((await resolveText("Name,SKU,Price,Cost\nMug,M1,9,4")).target).toBe("items");
});
