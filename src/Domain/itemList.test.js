import { searchItems, sortItems } from "./itemList";

const ITEMS = [
    { name: "Bowl", sku: "B-100%", profit: "9.5" },
    { name: "Crème jar", sku: null, profit: "-3" },
    { name: "Mug", sku: null, profit: "100" },
];

const getNames = items => items.map(item => item.name);

test.each([
    [" CRÈME ", ["Crème jar"]],
    ["%", ["Bowl"]],
    ["null", []],
])("searching for %j matches names and SKUs literally", (searchText, expectedNames) => {
    expect(getNames(searchItems(ITEMS, searchText))).toEqual(expectedNames);
});

test("profit sorts by value, highest first", () => {
    expect(getNames(sortItems(ITEMS, "profit"))).toEqual(["Mug", "Bowl", "Crème jar"]);
});
