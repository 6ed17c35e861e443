import { startImportDevice } from "../../../dev/testing/startImportDevice";
import { startReportDevice } from "../../../dev/testing/startReportDevice";

const SALES = [
    {
        soldAt: "2027-01-02T09:05",
        itemName: "=1+1",
        quantity: "1.333",
        unitPrice: "10.55",
        unitCost: "3.10",
        fees: "0.25",
        shipping: "1.49",
        customer: 'Zoë, "Z"',
        channel: "Etsy",
        orderId: "A-1",
        note: "-10%\nGift",
    },
    { soldAt: "2027-01-03T23:55", unitPrice: "5.00", isCostMissing: true },
    { soldAt: "2027-01-04T12:00", recordType: "refund", fees: "4.50" },
    { soldAt: "2027-01-05T12:00", recordType: "expense", itemName: "Rent", fees: "20.49" },
    { soldAt: "2027-01-06T12:00", recordType: "income", itemName: "Tip", unitPrice: "2.51" },
];

test.each([0, 2, 3])("a CSV report in %i decimals imports as the same records", async decimals => {
    const settings = { decimals };
    const source = await startReportDevice({ settings, sales: SALES });
    const target = await startImportDevice({ settings });

    await target.importText(await source.renderReport("csv"));

    expect(await target.listRecords()).toMatchObject(
        SALES.map(sale => ({ ...sale, soldAt: new Date(sale.soldAt).toISOString() })),
    );
});
