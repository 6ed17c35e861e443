import { createItem } from "../records";
import { createItemFormValues, parseItemForm, validateItemForm } from "./itemForm";

const VALUES = { name: "Mug", sku: "", defaultPrice: "", defaultCost: "" };

test("a name alone is a valid item", () => {
    expect(validateItemForm(VALUES)).toEqual({});
});

test.each([
    ["name", "  "],
    ["name", "m".repeat(101)],
    ["defaultPrice", "-1"],
    ["defaultCost", "1e3"],
    ["sku", "s".repeat(101)],
])("%s refuses %j", (field, text) => {
    expect(Object.keys(validateItemForm({ ...VALUES, [field]: text }))).toEqual([field]);
});

test("a blank cost is stored as unknown and a zero price as zero", () => {
    expect(parseItemForm({ ...VALUES, defaultPrice: "0" })).toMatchObject({
        defaultPrice: "0.00",
        defaultCost: null,
    });
});

test("an unedited form gives back the item's fields", () => {
    const fields = { name: "Mug", sku: null, defaultPrice: "12.50", defaultCost: null };
    expect(parseItemForm(createItemFormValues(createItem(fields)))).toEqual(fields);
});
