import { generateSales } from "../../../dev/generateSales";
import { openSeededDatabase } from "../../../dev/testing/openSeededDatabase";
import { DEFAULT_SORT } from "../../Domain/salesView";
import { getSaleCursor, listSalesPage } from "./salesPages";

const SORTS = ["date", "item", "amount", "profit"].flatMap(field => [
    { field, isDescending: true },
    { field, isDescending: false },
]);
const SORT_VALUE_GETTERS = {
    date: sale => sale.soldAt,
    item: sale => sale.itemName.toLowerCase(),
    amount: sale => Number(sale.amount),
    profit: sale => Number(sale.profit),
};

const readAllPages = async (database, { filter = {}, sort = DEFAULT_SORT }) => {
    const sales = [];
    let page = await listSalesPage(database, { filter, sort, limit: 37 });
    while (page.length > 0) {
        sales.push(...page);
        const after = getSaleCursor(page.at(-1), sort);
        page = await listSalesPage(database, { filter, sort, limit: 37, after });
    }
    return sales;
};

describe.each(SORTS)("sorted by $field, isDescending $isDescending", sort => {
    test("500 sales with the same date and amount each appear once", async () => {
        const database = await openSeededDatabase({
            sales: Array(500).fill({ unitPrice: "5.00" }),
        });
        const ids = (await readAllPages(database, { sort })).map(sale => sale.id);
        expect([ids.length, new Set(ids).size]).toEqual([500, 500]);
    });

    test("the pages are in order", async () => {
        const database = await openSeededDatabase({ sales: generateSales(200).sales });
        const values = (await readAllPages(database, { sort })).map(SORT_VALUE_GETTERS[sort.field]);
        const ascending = [...values].sort((left, right) => (left > right) - (left < right));
        expect(values).toEqual(sort.isDescending ? ascending.reverse() : ascending);
    });
});

describe("filters", () => {
    const SALES = [
        { itemName: "100% wool", channel: "Etsy" },
        { itemName: "print_a4", customer: "Café Nord" },
        { itemName: "Potter's wheel", channel: "eBay", note: "Gift wrap" },
        { itemName: "Crème jug", channel: "ETSY", orderId: "A-1001" },
    ];

    test.each([
        [{ text: "%" }, ["100% wool"]],
        [{ text: "_" }, ["print_a4"]],
        [{ text: "'" }, ["Potter's wheel"]],
        [{ text: "CRÈME" }, ["Crème jug"]],
        [{ text: "cre\u0300me" }, ["Crème jug"]],
        [{ text: "gift" }, ["Potter's wheel"]],
        [{ text: "a-1001" }, ["Crème jug"]],
        [{ channel: "etsy" }, ["100% wool", "Crème jug"]],
        [{ channel: "" }, ["print_a4"]],
        [{ customer: "CAFÉ NORD" }, ["print_a4"]],
        [{ itemName: "100% Wool", channel: "eBay" }, []],
    ])("%j matches %j", async (filter, expected) => {
        const sales = await readAllPages(await openSeededDatabase({ sales: SALES }), { filter });
        expect(sales.map(sale => sale.itemName).sort()).toEqual(expected);
    });
});
