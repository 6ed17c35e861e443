import { startImportDevice } from "../../../../dev/testing/startImportDevice";
import { applyRemoteRecords } from "../../../Database/recordWriter";
import { SALES_TABLE } from "../../../Database/tables";

const LEDGER_HEADER = "date/time,type,order id,sku,description,product sales,total";
const ALL_ORDERS_HEADER = "amazon-order-id,purchase-date,product-name,item-status,item-price";
const SHEET_HEADER = "Date,Type,Item,Price,Channel,Order";

const getTotalsAfter = async (...files) => {
    const device = await startImportDevice();
    for (const lines of files) {
        await device.importText(lines.join("\n"));
    }
    return device.getTotals();
};

const createLedger = title => [
    LEDGER_HEADER,
    `2025-03-14,Order,A-1,S1,${title},40,40`,
    `2025-03-20,Refund,A-1,S1,${title},-15,-15`,
];

test("a refund counts once when a later export gives its listing another title", async () => {
    const totals = await getTotalsAfter(createLedger("Lamp"), createLedger("Brass lamp"));

    expect(totals.totalProfit).toBe("25.00");
});

test("a charge outside any order counts once when a later export words it differently", async () => {
    const createFeeLedger = title => [LEDGER_HEADER, `2025-03-14,Service Fee,,,${title},0,-39.99`];

    const totals = await getTotalsAfter(createFeeLedger("Subscription"), createFeeLedger(""));

    expect(totals.totalProfit).toBe("-39.99");
});

test("a sheet's refund stands for the ledger's refund of its order under any name", async () => {
    const sheet = [
        SHEET_HEADER,
        "2025-03-14,Sale,Lamp,40,Amazon,A-1",
        "2025-03-20,Refund,Lamp,15,Amazon,A-1",
    ];

    const totals = await getTotalsAfter(sheet, createLedger("Brass lamp"));

    expect(totals.totalProfit).toBe("25.00");
});

test("a refund without an order id stands for no refund of another name", async () => {
    const sheet = [SHEET_HEADER, "2025-03-20,Refund,Mug,15,,"];

    const totals = await getTotalsAfter(sheet, createLedger("Lamp"));

    expect(totals.totalProfit).toBe("10.00");
});

describe("an order with a line that was cancelled since", () => {
    const pendingOrder = [
        ALL_ORDERS_HEADER,
        "A-1,2025-03-14,Lamp,Unshipped,40",
        "A-1,2025-03-14,Mug,Unshipped,9",
    ];
    const cancelledLine = "A-1,2025-03-14,Lamp,Cancelled,";

    test("loses that line", async () => {
        const laterOrder = [ALL_ORDERS_HEADER, cancelledLine, "A-1,2025-03-14,Mug,Shipped,9"];

        expect(await getTotalsAfter(pendingOrder, laterOrder)).toMatchObject({
            saleCount: 1,
            totalProfit: "9.00",
        });
    });

    test("keeps a line whose row failed", async () => {
        const laterOrder = [
            ALL_ORDERS_HEADER,
            "A-1,2025-03-14,Vase,Cancelled,",
            "A-1,2025-03-14,Lamp,Shipped,forty",
            "A-1,2025-03-14,Mug,Shipped,9",
        ];

        expect((await getTotalsAfter(pendingOrder, laterOrder)).totalProfit).toBe("49.00");
    });
});

test("a statement joins the orders that two devices imported from different layouts", async () => {
    const [phone, tablet] = [await startImportDevice(), await startImportDevice()];
    await phone.importSample("etsy-order-items.csv");
    await tablet.importSample("etsy-statement.csv");
    const pulledRecords = await tablet.listRecords();
    await phone.database.transaction(transaction =>
        applyRemoteRecords(transaction, SALES_TABLE, pulledRecords),
    );

    await phone.importSample("etsy-statement.csv");

    expect(await phone.getTotals()).toMatchObject({ saleCount: 8, totalProfit: "126.16" });
});
