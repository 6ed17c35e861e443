import { createSale } from "../records";
import { createDraft, createDraftFromSale, createSaleFromDraft, validateDraft } from "./saleDraft";

const NOW = "2027-01-10T12:00:00.000Z";
const CHANNELS = [{ name: "Etsy", feePercent: "10", feeFixed: "0.00" }];

const createMugDraft = fields =>
    createDraft({ itemName: "Mug", unitPrice: "15", soldAt: new Date(NOW), ...fields });

const createMugSale = fields =>
    createSale({
        itemName: "Mug",
        unitPrice: "15.00",
        soldAt: "2026-05-01T09:15:42.123Z",
        createdAt: NOW,
        ...fields,
    });

const saveUnedited = sale =>
    createSaleFromDraft(createDraftFromSale(sale, CHANNELS), { original: sale, now: NOW });

test.each([
    ["quantity", "0", "Must be above 0"],
    ["quantity", "", "Enter a number"],
    ["quantity", "1.0005", "At most 3 decimals"],
    ["unitPrice", "", "Enter a price"],
    ["unitPrice", "1e3", "Enter a number"],
    ["unitCost", "-1", "Can’t be below 0"],
    ["fees", "1.005", "At most 2 decimals"],
    ["shipping", "900000001", "At most 900,000,000"],
    ["itemName", "  ", "Choose an item"],
    ["itemName", "m".repeat(101), "At most 100 characters"],
])("%s refuses %j", (field, text, message) => {
    expect(validateDraft(createMugDraft({ [field]: text }))).toEqual({ [field]: message });
});

test("a name of 100 emoji is within the limit", () => {
    expect(validateDraft(createMugDraft({ itemName: "🏺".repeat(100) }))).toEqual({});
});

test("an amount past the limit is refused although each field is within it", () => {
    const draft = createMugDraft({ quantity: "2", unitPrice: "500000000" });
    expect(Object.keys(validateDraft(draft))).toEqual(["unitPrice"]);
});

test.each([
    ["refund", { unitPrice: "0.00", fees: "8.00" }],
    ["expense", { unitPrice: "0.00", fees: "8.00" }],
    ["income", { unitPrice: "8.00", fees: "0.00" }],
])("the amount of a record of type %s goes into its one money field", (recordType, expected) => {
    const draft = createMugDraft({ recordType, amount: "8", quantity: "3" });
    expect(createSaleFromDraft(draft, { now: NOW })).toMatchObject({ quantity: "1", ...expected });
});

test("opening and saving a sale changes none of its fields", () => {
    const sale = createMugSale({
        fees: "0.99",
        channel: "Etsy",
        orderId: "1001",
        isCostMissing: true,
    });
    expect(saveUnedited(sale)).toEqual(sale);
});

test("a duplicate of a sale without a cost is marked as having none", () => {
    const draft = createDraftFromSale(createMugSale({ isCostMissing: true }), CHANNELS);
    expect(createSaleFromDraft(draft, { now: NOW }).isCostMissing).toBe(true);
});

test("typing a cost clears the missing-cost mark", () => {
    const original = createMugSale({ isCostMissing: true });
    const draft = { ...createDraftFromSale(original, CHANNELS), unitCost: "0" };
    const sale = createSaleFromDraft(draft, { original, now: NOW });
    expect(sale.isCostMissing).toBe(false);
});

test.each([
    ["1.50", false],
    ["0.00", true],
])("saved fees of %s against a preset of 1.50 give isFeeTyped %s", (fees, expected) => {
    const sale = createMugSale({ channel: "etsy", fees });
    expect(createDraftFromSale(sale, CHANNELS).isFeeTyped).toBe(expected);
});

describe("an imported sale with fees below a cent", () => {
    const sale = createMugSale({ quantity: "0.333", fees: "1.00501" });

    test("gives a valid draft", () => {
        expect(validateDraft(createDraftFromSale(sale, CHANNELS))).toEqual({});
    });

    test("keeps its exact fees when they are not edited", () => {
        expect(saveUnedited(sale).fees).toBe("1.00501");
    });
});
