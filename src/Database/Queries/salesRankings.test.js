import { openSeededDatabase } from "../../../dev/testing/openSeededDatabase";
import { listProfitRanking } from "./salesRankings";

const THREE_ITEMS = [
    { itemName: "Mug", unitPrice: "9.00" },
    { itemName: "Bowl", unitPrice: "100.00" },
    { itemName: "Vase", fees: "3.00" },
];

const rankSales = async (sales, options) => {
    const database = await openSeededDatabase({ sales });
    return listProfitRanking(database, { filter: {}, member: "itemName", limit: 10, ...options });
};

const listNames = ({ rows }) => rows.map(row => row.name);

test("the most profitable group comes first", async () => {
    expect(listNames(await rankSales(THREE_ITEMS))).toEqual(["Bowl", "Mug", "Vase"]);
});

test("the ascending order starts with the largest loss", async () => {
    const ranking = await rankSales(THREE_ITEMS, { isDescending: false, limit: 1 });

    expect(listNames(ranking)).toEqual(["Vase"]);
});

test.each([
    [2, true],
    [3, false],
])("with a limit of %i for three groups, hasMore is %s", async (limit, expectedHasMore) => {
    expect((await rankSales(THREE_ITEMS, { limit })).hasMore).toBe(expectedHasMore);
});

test("a refund lowers its item's profit but not its units", async () => {
    const { rows } = await rankSales([
        { quantity: "1.5", unitPrice: "10.00" },
        { recordType: "refund", fees: "4.00" },
    ]);

    expect(rows).toMatchObject([{ name: "Mug", unitCount: "1.5", amount: "15", profit: "11" }]);
});

test("an expense is not an item", async () => {
    const ranking = await rankSales([
        {},
        { recordType: "expense", itemName: "Rent", fees: "9.00" },
    ]);

    expect(listNames(ranking)).toEqual(["Mug"]);
});

test("an expense lowers the profit of its channel", async () => {
    const sales = [
        { unitPrice: "10.00", channel: "Etsy" },
        { recordType: "expense", itemName: "Ads", fees: "3.00", channel: "Etsy" },
    ];

    const { rows } = await rankSales(sales, { member: "channel" });

    expect(rows).toMatchObject([{ name: "Etsy", profit: "7" }]);
});

test("names that differ only in case are one group", async () => {
    const sales = [{ customer: "ZOË" }, { customer: "Zoë" }];

    expect(listNames(await rankSales(sales, { member: "customer" }))).toEqual(["Zoë"]);
});

test("records without a name are a group with an empty name", async () => {
    expect(listNames(await rankSales([{}, {}], { member: "customer" }))).toEqual([""]);
});
