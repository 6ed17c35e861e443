import { getImportTotals } from "../../../dev/testing/getImportTotals";
import { restoreBackup } from "../../../dev/testing/restoreBackup";
import { setUpSyncTest } from "../../../dev/testing/setUpSyncTest";
import { readSample } from "../../../dev/testing/startImportDevice";
import { syncDevices } from "../../../dev/testing/startSyncDevice";
import { mergeItems } from "../../Database/itemsRepository";
import { getSettings } from "../../Database/settingsRepository";
import { ITEMS_TABLE } from "../../Database/tables";

const HOUR_MS = 60 * 60 * 1000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const BRITISH_LOCALE = { getLocale: () => ({ countryCode: "GB", currencyCode: "GBP" }) };

const context = setUpSyncTest();

const setOnline = (devices, isOnline) =>
    devices.forEach(device => device.platform.network.setOnline(isOnline));

/** Runs `edit` while `devices` are offline, then syncs them. */
const editOffline = async (devices, edit) => {
    setOnline(devices, false);
    await edit();
    setOnline(devices, true);
    await syncDevices(...devices);
};

const backUp = async device => {
    await device.backup.connectTarget("dropbox");
    await device.backup.backUpNow("dropbox");
    return (await device.backup.listBackups("dropbox"))[0];
};

describe.each([
    ["the server and Dropbox", {}],
    ["Dropbox alone", { serverUrl: "" }],
])("through %s", (_, options) => {
    let phone, tablet;

    beforeEach(async () => {
        [phone, tablet] = await context.addSharingPair(options);
    });

    const shareSale = async sale => {
        await phone.addSale(sale);
        await syncDevices(phone, tablet);
    };

    test("a sale arrives whole on the other device", async () => {
        await shareSale({ itemName: "Crème 杯 🎁", unitPrice: "15.00", note: 'a "b"\nc' });

        expect(await phone.listSales()).toHaveLength(1);
        expect(await tablet.listSales()).toEqual(await phone.listSales());
    });

    test("a sale that is deleted right after its sync stays deleted", async () => {
        await shareSale({ id: "sale" });

        await phone.updateSale("sale", { deleted: true });
        await syncDevices(tablet, phone);

        expect([await phone.listSales(), await tablet.listSales()]).toEqual([[], []]);
    });

    test("the later of two offline edits wins", async () => {
        await shareSale({ id: "sale" });

        await editOffline([tablet, phone], async () => {
            await phone.updateSale("sale", { note: "earlier" });
            tablet.platform.clock.advance(1000);
            await tablet.updateSale("sale", { note: "later" });
        });

        expect(await phone.listSales()).toMatchObject([{ note: "later" }]);
    });

    test.each([-YEAR_MS, -HOUR_MS, HOUR_MS, YEAR_MS])(
        "each edit beats the one before it when a clock is off by %d ms",
        async offsetMs => {
            phone.platform.clock.advance(offsetMs);
            await shareSale({ id: "sale", note: "" });

            for (const device of [tablet, phone, tablet]) {
                const [{ note }] = await device.listSales();
                await device.updateSale("sale", { note: `${note}+` });
                await syncDevices(phone, tablet);
            }

            expect(await phone.listSales()).toMatchObject([{ note: "+++" }]);
        },
    );

    test("a file imported on two offline devices counts once", async () => {
        let result;

        await editOffline([phone, tablet], async () => {
            result = await phone.importText(readSample("etsy-order-items.csv"));
            await tablet.importText(readSample("etsy-order-items.csv"));
        });

        expect(await phone.listSales()).toHaveLength(result.addedCount);
        expect(await tablet.listSales()).toEqual(await phone.listSales());
    });

    test("orders that two offline devices import from different files count once", async () => {
        await editOffline([phone, tablet], async () => {
            await phone.importText(readSample("etsy-order-items.csv"));
            await tablet.importText(readSample("etsy-statement.csv"));
        });

        for (const { database } of [phone, tablet]) {
            expect(await getImportTotals(database)).toMatchObject({
                saleCount: 8,
                totalProfit: "126.16",
            });
        }
    });

    test("a renamed item renames its sales on the other device", async () => {
        await shareSale({ itemName: "Mug" });
        const [item] = await phone.listItems();

        await phone.seed({ items: [{ ...item, name: "Blue mug" }] });
        await syncDevices(phone, tablet);

        expect(await tablet.listSales()).toMatchObject([{ itemName: "Blue mug" }]);
    });

    test("items created with the same name become one with the sales of both", async () => {
        await editOffline([phone, tablet], async () => {
            await phone.seed({ items: [{ id: "b", name: "MUG" }], sales: [{ id: "1" }] });
            await tablet.seed({ items: [{ id: "a", name: "Mug" }], sales: [{ id: "2" }] });
        });

        for (const device of [phone, tablet]) {
            expect(await device.listItems()).toMatchObject([{ id: "a" }]);
            expect(await device.listSales()).toMatchObject([
                { itemId: "b", itemName: "Mug" },
                { itemId: "a", itemName: "Mug" },
            ]);
        }
    });

    test("an item that one device deletes comes back when the other has sold it", async () => {
        await phone.seed({ items: [{ id: "a", name: "Mug" }] });
        await syncDevices(phone, tablet);

        await editOffline([phone, tablet], async () => {
            await phone.updateRecord(ITEMS_TABLE, "a", { deleted: true });
            await tablet.seed({ sales: [{ id: "1", itemName: "Mug" }] });
        });

        for (const device of [phone, tablet]) {
            expect(await device.listItems()).toMatchObject([{ id: "a" }]);
        }
    });

    test("a merged item keeps the cost that only its duplicate had", async () => {
        await editOffline([phone, tablet], async () => {
            await phone.seed({ items: [{ id: "a", name: "Mug", defaultPrice: "9.00" }] });
            await tablet.seed({ items: [{ id: "b", name: "Mug", defaultCost: "4.00" }] });
        });

        expect(await phone.listItems()).toMatchObject([
            { defaultPrice: "9.00", defaultCost: "4.00" },
        ]);
    });

    test("an offline rename beats the automatic merge of that item", async () => {
        setOnline([phone], false);
        await phone.seed({ items: [{ id: "a", name: "Mug" }] });
        await tablet.seed({ items: [{ id: "b", name: "Mug" }] });
        await tablet.sync.syncNow();
        setOnline([tablet], false);
        tablet.platform.clock.advance(1000);
        await tablet.updateRecord(ITEMS_TABLE, "b", { name: "Vase" });
        phone.platform.clock.advance(60_000);
        setOnline([phone], true);
        await phone.sync.syncNow();

        setOnline([tablet], true);
        await syncDevices(tablet, phone);

        expect(await phone.listItems()).toMatchObject([{ name: "Mug" }, { name: "Vase" }]);
    });

    test("opposite merges leave the same one item on both devices", async () => {
        await phone.seed({ items: ["a", "b"].map(id => ({ id, name: id })) });
        await syncDevices(phone, tablet);
        const merge = (device, sourceId, targetId) =>
            device.database.transaction(writer => mergeItems(writer, { sourceId, targetId }));

        await editOffline([phone, tablet], async () => {
            await merge(phone, "a", "b");
            await merge(tablet, "b", "a");
        });

        expect(await phone.listItems()).toMatchObject([{ id: "a" }]);
        expect(await tablet.listItems()).toMatchObject([{ id: "a" }]);
    });

    test("a new device adopts the first-run currency of the first one", async () => {
        const newDevice = await context.addSharingDevice({ ...options, locale: BRITISH_LOCALE });

        expect(await getSettings(newDevice.database)).toMatchObject({ currencyCode: "USD" });
    });

    test("edited settings of a new device beat shared first-run settings", async () => {
        const newDevice = await context.addDevice(options);
        await newDevice.seed({ settings: { currencyCode: "EUR" } });

        await newDevice.startSharing();
        await phone.sync.syncNow();

        expect(await getSettings(phone.database)).toMatchObject({ currencyCode: "EUR" });
    });

    test("sales restored after their deletion survive on both devices", async () => {
        await shareSale({ id: "sale" });
        const backupFile = await backUp(phone);
        await phone.updateSale("sale", { deleted: true });
        await syncDevices(phone, tablet);

        await restoreBackup(phone.backup, backupFile);
        await syncDevices(phone, tablet);

        expect(await phone.listSaleIds()).toEqual(["sale"]);
        expect(await tablet.listSaleIds()).toEqual(["sale"]);
    });

    test("an old backup restored before the first pull reverts no other device", async () => {
        await phone.seed({ sales: [{ id: "deleted" }, { id: "edited" }] });
        const backupFile = await backUp(phone);
        await syncDevices(phone, tablet);
        await tablet.updateSale("deleted", { deleted: true });
        await tablet.updateSale("edited", { note: "newer" });
        await tablet.addSale({ id: "new" });
        await tablet.sync.syncNow();
        const reinstalled = await context.addDevice(options);
        reinstalled.interceptRequests((request, send) =>
            /pull|list_folder/.test(request.url) ? Promise.reject(new Error()) : send(request),
        );
        await reinstalled.startSharing();

        await restoreBackup(reinstalled.backup, backupFile);
        reinstalled.interceptRequests();
        await syncDevices(reinstalled, tablet);

        const expectedSales = [{ id: "edited", note: "newer" }, { id: "new" }];
        expect(await tablet.listSales()).toMatchObject(expectedSales);
        expect(await reinstalled.listSales()).toMatchObject(expectedSales);
    });
});
