import WebSocket from "ws";
import { restoreBackup } from "../../dev/testing/restoreBackup";
import { setUpSyncTest } from "../../dev/testing/setUpSyncTest";
import { syncDevices } from "../../dev/testing/startSyncDevice";
import { waitUntil } from "../../dev/testing/waitUntil";
import { addItemCost, revertItemCost } from "../Database/missingCostsRepository";
import { runBackgroundTask } from "./startServices";

const SALE_WITHOUT_COST = { id: "sale", itemName: "Mug", isCostMissing: true };

const context = setUpSyncTest();
let phone, tablet;

const backUpToDropbox = async device => {
    await device.backup.backUpNow("dropbox");
    return (await device.backup.listBackups("dropbox"))[0];
};

const lockDevice = async device => {
    await device.lock.setPassword({ password: "secret" });
    await device.relaunch();
};

beforeEach(async () => {
    [phone, tablet] = await context.addSharingPair();
});

test("a device opens a new WebSocket after its connection was cut", async () => {
    const sockets = [];
    const openWebSocket = url => {
        sockets.push(new WebSocket(url).on("error", () => {}));
        return sockets.at(-1);
    };
    await context.addSharingDevice({ openWebSocket });
    await waitUntil(() => sockets[0].readyState === WebSocket.OPEN);

    sockets[0].terminate();

    await waitUntil(() => sockets[1]?.readyState === WebSocket.OPEN, 30_000);
    expect(sockets).toHaveLength(2);
});

describe("a cost that one device adds", () => {
    let addedCost;

    beforeEach(async () => {
        await phone.addSale(SALE_WITHOUT_COST);
        await syncDevices(phone, tablet);
        const [item] = await phone.listItems();
        addedCost = await phone.database.transaction(transaction =>
            addItemCost(transaction, { item, unitCost: "4.00" }),
        );
        await syncDevices(phone, tablet);
    });

    test("reaches the sale and the item on the other device", async () => {
        expect(await tablet.listSales()).toMatchObject([
            { unitCost: "4.00", isCostMissing: false },
        ]);
        expect(await tablet.listItems()).toMatchObject([{ defaultCost: "4.00" }]);
    });

    test("is missing again on the other device after an undo", async () => {
        await phone.database.transaction(transaction => revertItemCost(transaction, addedCost));
        await syncDevices(phone, tablet);

        expect(await tablet.listSales()).toMatchObject([{ unitCost: "0.00", isCostMissing: true }]);
    });
});

describe("a password", () => {
    test("does not stop the background task's sync", async () => {
        await lockDevice(tablet);
        tablet.platform.appState.setState("background");
        await phone.addSale({ id: "sale" });
        await phone.sync.syncNow();

        await runBackgroundTask(tablet.platform);

        expect(await tablet.listSaleIds()).toEqual(["sale"]);
    });

    test("reaches another device neither by sync nor by a backup", async () => {
        await lockDevice(phone);
        await syncDevices(phone, tablet);

        await restoreBackup(tablet.backup, await backUpToDropbox(phone));
        await tablet.relaunch();

        expect(tablet.lock.getState().hasPassword).toBe(false);
    });

    test("survives the restore of a backup from before it was set", async () => {
        const backupFile = await backUpToDropbox(phone);
        await phone.lock.setPassword({ password: "secret" });

        await restoreBackup(phone.backup, backupFile);
        await phone.relaunch();

        expect(phone.lock.getState().isLocked).toBe(true);
    });
});

test("undoing a restore brings a sale back on the other device too", async () => {
    const backupFile = await backUpToDropbox(phone);
    await tablet.addSale({ id: "sale" });
    await syncDevices(tablet, phone);
    const undoFile = await restoreBackup(phone.backup, backupFile);
    await syncDevices(phone, tablet);

    await restoreBackup(phone.backup, undoFile);
    await syncDevices(phone, tablet);

    expect(await tablet.listSaleIds()).toEqual(["sale"]);
});
