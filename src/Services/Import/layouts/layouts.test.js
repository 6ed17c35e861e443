import { readSample, startImportDevice } from "../../../../dev/testing/startImportDevice";

const importContent = async content => {
    const device = await startImportDevice();
    await device.importText(content);
    return device;
};

test("rows with a blank order id are orders of their own", async () => {
    const header = "Sale Date,Item Name,Price,Discount Amount,Order ID,Variations";

    const device = await importContent(`${header}\n03/14/25,Mug,10,2,,\n03/15/25,Jug,10,0,,`);

    expect((await device.listRecords()).map(record => record.unitPrice)).toEqual(["8.00", "10.00"]);
});

test("returned Etsy tax reduces the refund", async () => {
    const taxRow =
        '"March 28, 2025",Tax,Refund to buyer for sales tax,Order #1000000105,USD,--,$0.40,$0.40,--';

    const records = await (
        await importContent(readSample("etsy-statement.csv") + taxRow)
    ).listRecords();

    expect(records.at(-1)).toMatchObject({ recordType: "refund", fees: "4.60" });
});

test("a PayPal sale in another currency fails", async () => {
    const device = await startImportDevice();

    const result = await device.importText(
        readSample("paypal.csv").replace('"USD","47.85"', '"EUR","47.85"'),
    );

    expect(result.failures).toMatchObject([{ reason: "different currency", value: "EUR" }]);
});

test("a PayPal refund counts without its tax", async () => {
    const content = [
        "Date,TimeZone,Type,Status,Gross,Fee,Sales Tax,Transaction ID,Reference Txn ID,Item Title",
        "03/14/2025,PDT,Website Payment,Completed,22.00,-1.00,2.00,A,,Mug",
        "03/15/2025,PDT,Payment Refund,Completed,-22.00,0.70,2.00,B,A,",
    ].join("\n");

    const [, refund] = await (await importContent(content)).listRecords();

    expect(refund).toMatchObject({ recordType: "refund", itemName: "Mug", fees: "19.30" });
});

test.each([
    ["a summary row", ["--,--,30,-4,26", "Lamp,20,--,--,--", "Hook,10,--,--,--"]],
    ["the first row", ["Lamp,20,30,-4,26", "Hook,10,--,--,--"]],
    ["every row, repeated", ["Lamp,20,30,-4,26", "Hook,10,30,-4,26"]],
    ["every row, split", ["Lamp,20,20,-3,17", "Hook,10,10,-1,9"]],
])("eBay earnings of several items may have totals on %s", async (name, rows) => {
    const header =
        "Order creation date,Order number,Item title,Item subtotal,Gross amount,Expenses,Order earnings";
    const content = [header, ...rows.map(row => `2025-03-30,A-1,${row}`)].join("\n");

    expect(await (await importContent(content)).getTotals()).toEqual({
        saleCount: 2,
        totalAmount: "30.00",
        totalProfit: "26.00",
    });
});

test("Whatnot's weekly report agrees with its transaction amounts", async () => {
    const content = [
        "ORDER_PLACED_AT_UTC,TRANSACTION_TYPE,ORDER_ID,LISTING_TITLE,POST_COUPON_PRICE,COMMISSION_FEE,TRANSACTION_AMOUNT",
        "2025-03-14 18:10:20,ORDER_EARNINGS,A,Card pack #4,10.00,0.80,9.20",
        "2025-03-14 18:11:20,TIP,,,,,2.00",
        "2025-03-14 18:10:20,ORDER_REFUND,A,Card pack #4,,,-3.00",
    ].join("\n");

    expect(await (await importContent(content)).getTotals()).toEqual({
        saleCount: 1,
        totalAmount: "10.00",
        totalProfit: "8.20",
    });
});

test("an eBay summary row is no sale even when it has a title", async () => {
    const content = [
        "Sales Record Number,Order Number,Item Number,Item Title,Sold For,Sale Date",
        "1,A-1,,Several items,$30,Mar-30-25",
        "1,A-1,11,Lamp,$20,",
        "1,A-1,12,Hook,$10,",
    ].join("\n");

    expect(await (await importContent(content)).getTotals()).toMatchObject({
        saleCount: 2,
        totalAmount: "30.00",
    });
});

test("a remark below the rows is skipped, not failed", async () => {
    const device = await startImportDevice();

    const result = await device.importText(
        `${readSample("poshmark.csv")}\nChecked against my balance`,
    );

    expect(result).toMatchObject({ failures: [], skippedRows: [{ reason: "not a sale" }] });
});

test("a product listed twice adds nothing on a second import", async () => {
    const content = "Handle,Title,Variant SKU,Variant Price\nmug,Mug,,9\nmug-2,Mug,M2,9";
    const device = await importContent(content);

    expect((await device.importText(content)).addedCount).toBe(0);
});
