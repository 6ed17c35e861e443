import expectedResults from "../../../dev/importSamples/expected.json";
import { readSample, startImportDevice } from "../../../dev/testing/startImportDevice";

const SAMPLES = Object.entries(expectedResults).map(([name, expected]) => ({ name, ...expected }));
const SALES_SAMPLES = SAMPLES.filter(({ target }) => target === "sales");
const LEDGER_SAMPLES = SAMPLES.filter(({ name }) => /statement|transactions|earnings/.test(name));

const importSample = async ({ name, currency }) => {
    const device = await startImportDevice({ currencyCode: currency });
    return { device, result: await device.importSample(name) };
};

test.each(SALES_SAMPLES)("$name gives its expected totals", async sample => {
    const { device, result } = await importSample(sample);

    const { saleCount, totalAmount, totalProfit } = sample;
    expect(result.failures).toEqual([]);
    expect(await device.getTotals()).toEqual({ saleCount, totalAmount, totalProfit });
});

test.each(SAMPLES)("$name changes nothing on a second import", async sample => {
    const { device, result } = await importSample(sample);

    const second = await device.importSample(sample.name);

    expect(second).toMatchObject({
        addedCount: 0,
        skippedCount: result.addedCount + result.skippedCount,
        canUndo: false,
    });
});

test.each(SAMPLES)("$name gives the same records on two devices", async sample => {
    const listIds = async ({ device }) =>
        [...(await device.listRecords()), ...(await device.listItems())].map(({ id }) => id);

    expect(await listIds(await importSample(sample))).toEqual(
        await listIds(await importSample(sample)),
    );
});

test.each(SAMPLES)("$name accounts for every row", async sample => {
    const { device, result } = await importSample(sample);

    const { rows } = await device.readTable(readSample(sample.name));
    expect(result.addedCount + result.skippedCount + result.failedCount).toBe(rows.length);
});

test.each(LEDGER_SAMPLES)("$name agrees with its own net", async sample => {
    const { result } = await importSample(sample);

    expect(result.ledgerCheck).toEqual({
        fileNet: sample.totalProfit,
        importedProfit: sample.totalProfit,
    });
});

test("Shopify products become one item a variant, named as its orders name it", async () => {
    const device = await startImportDevice();

    await device.importSample("shopify-products.csv");

    const items = await device.listItems();
    expect(items).toHaveLength(expectedResults["shopify-products.csv"].itemCount);
    expect(items.slice(0, 3)).toMatchObject([
        { name: "Canvas apron", sku: "APR-1", defaultPrice: "38.00", defaultCost: null },
        { name: "Canvas tote - Natural", defaultCost: "9.20" },
        { name: "Canvas tote - Navy", defaultCost: "9.80" },
    ]);
});
