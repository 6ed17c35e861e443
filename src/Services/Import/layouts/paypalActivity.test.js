import { startImportDevice } from "../../../../dev/testing/startImportDevice";

const importLines = async lines => {
    const device = await startImportDevice();
    await device.importText(lines.join("\n"));
    return device.listRecords();
};

test("a personal account's download needs no item column", async () => {
    const records = await importLines([
        "Date,Time,TimeZone,Name,Type,Status,Currency,Amount,Receipt ID,Balance",
        "03/14/2025,10:05:30,PDT,Customer A,Mobile Payment,Completed,USD,12.50,,12.50",
    ]);

    expect(records).toMatchObject([{ itemName: "PayPal payment", unitPrice: "12.50" }]);
});

test("a download without its time zone column still skips what is no sale", async () => {
    const records = await importLines([
        "Date,Type,Status,Gross,Item Title,Balance Impact",
        "03/14/2025,Website Payment,Completed,12.50,Mug,Credit",
        "03/15/2025,Invoice Sent,Paid,12.50,Mug,Memo",
    ]);

    expect(records).toHaveLength(1);
});
