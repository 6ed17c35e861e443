import fc from "fast-check";
import expectedImports from "../../../dev/importSamples/expected.json";
import { setUpSyncTest } from "../../../dev/testing/setUpSyncTest";
import { startImportDevice } from "../../../dev/testing/startImportDevice";
import { syncDevices } from "../../../dev/testing/startSyncDevice";
import { ITEMS_TABLE, SALES_TABLE, SYNCED_TABLES } from "../../Database/tables";
import { createSale, EPOCH } from "../../Domain/records";
import { decodeChangeFile } from "./changeFiles";
import { FIELD_RULES_BY_TABLE } from "./recordValidation";
import { decodeRecords, encodeRecord } from "./syncRecords";

const context = setUpSyncTest();

const createSyncSale = fields =>
    encodeRecord(
        SALES_TABLE,
        createSale({
            ...{ id: "sale", itemName: "Mug", soldAt: EPOCH, createdAt: EPOCH },
            ...{ updatedAt: EPOCH, deviceId: "other", ...fields },
        }),
    );

describe("decodeRecords", () => {
    test.each(SYNCED_TABLES)("has a rule for each field of $name", table => {
        expect(Object.keys(FIELD_RULES_BY_TABLE[table.name])).toEqual(table.fields);
    });

    test.each([
        { unitPrice: "NaN" },
        { unitPrice: "1e3" },
        { unitPrice: 5 },
        { fees: "0.000001" },
        { quantity: "-1" },
        { quantity: "900000000", unitPrice: "900000000.00" },
        { soldAt: "2027-13-01T00:00:00.000Z" },
        { updatedAt: "9999-12-31T23:59:59.999Z" },
        { recordType: "barter" },
        { itemName: null },
        { note: "a\0b" },
        { id: "" },
    ])("skips a sale with %j", fields => {
        expect(decodeRecords([createSyncSale(fields)]).skippedKeys).toHaveLength(1);
    });

    test("accepts a sale whose amount is exactly the limit", () => {
        const sale = createSyncSale({ quantity: "1.125", unitPrice: "800000000.00" });

        expect(decodeRecords([sale]).skippedKeys).toEqual([]);
    });

    test.each(Object.entries(expectedImports))("accepts all of %s", async (name, { currency }) => {
        const device = await startImportDevice({ currencyCode: currency });
        await device.importSample(name);

        const syncRecords = [
            ...(await device.listRecords()).map(sale => encodeRecord(SALES_TABLE, sale)),
            ...(await device.listItems()).map(item => encodeRecord(ITEMS_TABLE, item)),
        ];

        expect(decodeRecords(syncRecords).skippedKeys).toEqual([]);
    });

    test("sorts any JSON value without throwing", () => {
        const field = fc.constantFrom("table", "id", "updatedAt", "deviceId", "deleted", "fields");
        const damagedSale = fc
            .tuple(field, fc.jsonValue())
            .map(([name, value]) => ({ ...createSyncSale(), [name]: value }));

        fc.assert(
            fc.property(fc.oneof(fc.jsonValue(), damagedSale), value => {
                const { recordsByTable, skippedKeys } = decodeRecords([value]);
                return [...recordsByTable.values(), skippedKeys].flat().length === 1;
            }),
            { seed: 1, numRuns: 500 },
        );
    });
});

describe("through the server", () => {
    test("malformed records and unknown tables are reported and block nothing", async () => {
        const [phone, tablet] = await context.addSharingPair();
        const records = [
            createSyncSale({ id: "malformed", unitPrice: "Infinity" }),
            { ...createSyncSale({ id: "unknown" }), table: "invoices" },
            createSyncSale({ id: "valid" }),
        ];

        await phone.sync.serverClient.POST("/sync/push", { body: { records } });
        await tablet.sync.syncNow();

        expect(await tablet.listSaleIds()).toEqual(["valid"]);
        expect(tablet.getTransportStatus("server")).toMatchObject({ error: null, skippedCount: 2 });
    });

    test("a malformed record is no longer reported once a valid version arrives", async () => {
        const phone = await context.addSharingDevice();
        const pushAndPull = async fields => {
            const body = { records: [createSyncSale(fields)] };
            await phone.sync.serverClient.POST("/sync/push", { body });
            await phone.sync.syncNow();
        };
        await pushAndPull({ unitPrice: "NaN" });

        await pushAndPull({ updatedAt: "2027-01-01T00:00:00.000Z" });

        expect(phone.getTransportStatus("server").skippedCount).toBe(0);
    });

    test("a refused record is reported and the other changes count as sent", async () => {
        const phone = await context.addSharingDevice();
        const oversizedId = "x".repeat(513);

        await phone.seed({ sales: [{ id: oversizedId }, { id: "valid" }] });
        await phone.sync.syncNow();

        expect(phone.sync.getStatus().pendingCount).toBe(0);
        expect(phone.getTransportStatus("server")).toMatchObject({
            error: null,
            rejectedRecords: [{ table: "sales", id: oversizedId }],
        });
    });

    test("a refused record is no longer reported once the server accepts it", async () => {
        const phone = await context.addSharingDevice();
        await phone.addSale({ id: "sale", note: "x".repeat(300_000) });
        await phone.sync.syncNow();

        await phone.updateSale("sale", { note: null });
        await phone.sync.syncNow();

        expect(phone.getTransportStatus("server").rejectedRecords).toEqual([]);
    });
});

describe("change files", () => {
    let phone, tablet, dropbox;

    beforeEach(async () => {
        [phone, tablet] = await context.addSharingPair({ serverUrl: "" });
        dropbox = phone.cloudAccounts.dropbox.client;
    });

    const uploadText = (path, text) => dropbox.uploadFile(path, Buffer.from(text));
    const getPhonePath = number => `/sync/${phone.database.getDeviceId()}/${number}.json`;
    const listNewDeviceSaleIds = async () =>
        (await context.addSharingDevice({ serverUrl: "" })).listSaleIds();

    test("file n holds the changes from sequence n × 1,000", async () => {
        // The settings and the item are changes 1 and 2.
        await phone.seed({ sales: Array.from({ length: 1000 }, () => ({})) });
        await phone.sync.syncNow();

        const files = await Promise.all([0, 1].map(n => dropbox.downloadFile(getPhonePath(n))));
        expect(files.map(bytes => decodeChangeFile(bytes).records.length)).toEqual([999, 3]);
    });

    test("a damaged file is reported and blocks no other", async () => {
        await uploadText("/sync/other/0.json", '{"formatVersion":1,"rec');

        await phone.addSale({ id: "sale" });
        await syncDevices(phone, tablet);

        expect(await tablet.listSaleIds()).toEqual(["sale"]);
        expect(tablet.getTransportStatus("dropbox").skippedCount).toBe(1);
    });

    test("a device rewrites its own damaged file", async () => {
        await phone.addSale({ id: "sale" });
        await phone.sync.syncNow();

        await uploadText(getPhonePath(0), "damaged");
        await phone.sync.syncNow();

        expect(await listNewDeviceSaleIds()).toEqual(["sale"]);
    });

    test("a file of a newer format asks for an update and blocks no other", async () => {
        await uploadText("/sync/other/0.json", '{"formatVersion":2}');

        await phone.addSale({ id: "sale" });
        await syncDevices(phone, tablet);

        expect(await tablet.listSaleIds()).toEqual(["sale"]);
        expect(tablet.sync.getStatus().requiredAction).toBe("update");
    });

    test("a file of a newer format is read again at the next launch", async () => {
        await uploadText("/sync/other/0.json", '{"formatVersion":2}');
        await tablet.sync.syncNow();

        await tablet.relaunch();
        await tablet.sync.syncNow();

        expect(tablet.sync.getStatus().requiredAction).toBe("update");
    });

    test("sync continues after Dropbox resets the listing cursor", async () => {
        context.cloud.resetCursors({ email: context.cloud.email });

        await phone.addSale({ id: "sale" });
        await syncDevices(phone, tablet);

        expect(await tablet.listSaleIds()).toEqual(["sale"]);
    });

    test("a device refills a deleted directory at its next launch", async () => {
        await phone.addSale({ id: "sale" });
        await syncDevices(phone, tablet);
        phone.platform.network.setOnline(false);

        await tablet.cloudAccounts.dropbox.client.deleteFile("/sync");
        await tablet.relaunch();
        await tablet.sync.syncNow();

        expect(await listNewDeviceSaleIds()).toEqual(["sale"]);
    });
});
