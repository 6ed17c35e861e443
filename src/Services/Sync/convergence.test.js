import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { createNetworkError } from "../../../dev/standIns/createNetwork";
import { createSyncModel, scaleTotal } from "../../../dev/testing/createSyncModel";
import { restoreBackup } from "../../../dev/testing/restoreBackup";
import {
    blockRequests,
    isDropboxRequest,
    isServerRequest,
    setUpSyncTest,
} from "../../../dev/testing/setUpSyncTest";
import { readSample } from "../../../dev/testing/startImportDevice";
import { getDataRevision } from "../../Database/deviceStateRepository";
import { mergeItems } from "../../Database/itemsRepository";
import { getTotals } from "../../Database/Queries/salesTotals";
import { selectRecords } from "../../Database/recordReader";
import { SALES_TABLE, SYNCED_TABLES } from "../../Database/tables";
import { EMPTY_FILTER } from "../../Domain/salesView";

const { SYNC_SEED = 1, SYNC_RUN_COUNT = 6 } = process.env;
const STEP_COUNT = 70;
const MAX_ROUND_COUNT = 10;
const TIMEOUT_PER_RUN_MS = 60_000;
const DAY_MS = 24 * 60 * 60 * 1000;

const context = setUpSyncTest();

const pickByIndex = (list, index) => list[index % list.length];

const sendWithFault = async (fault, request, send) => {
    const response = fault === "down" ? null : await send(request);
    if (!response || (fault === "lostReply" && /push|upload/.test(request.url))) {
        throw createNetworkError(fault);
    }
    return response;
};

/** Local edits, made offline. `index` picks the record, and the other parameters are its values. */
const EDITS = {
    addSale: (device, { name, money, quantity }) =>
        device.addSale({ itemName: name, quantity, unitPrice: money, unitCost: "1.25" }),
    editSale: async (device, { index, money }) => {
        const sale = pickByIndex(await device.listSales(), index);
        await device.seed({ sales: sale ? [{ ...sale, fees: money }] : [] });
    },
    deleteSale: async (device, { index }) => {
        const sale = pickByIndex(await device.listSales(), index);
        await device.updateSale(sale?.id, { deleted: true });
    },
    renameItem: async (device, { index, name }) => {
        const items = await device.listItems();
        const isNameFree = items.every(item => item.name.toLowerCase() !== name.toLowerCase());
        if (isNameFree && items.length > 0) {
            await device.seed({ items: [{ ...pickByIndex(items, index), name }] });
        }
    },
    mergeItems: async (device, { index }) => {
        const items = await device.listItems();
        if (items.length > 1) {
            const [sourceId, targetId] = [index, index + 1].map(n => pickByIndex(items, n).id);
            await device.database.transaction(writer => mergeItems(writer, { sourceId, targetId }));
        }
    },
    editSettings: (device, { index, name, money }) =>
        device.seed({
            settings: { weekStart: (index % 7) + 1 },
            channels: [{ name, feePercent: "5", feeFixed: money }],
        }),
    importFile: (device, { index }) =>
        device.importText(readSample(pickByIndex(["etsy-order-items.csv", "depop.csv"], index))),
    backUp: device => device.backup.backUpNow("local"),
    restore: async (device, { index }) => {
        const backupFile = pickByIndex(await device.backup.listBackups("local"), index);
        await restoreBackup(device.backup, backupFile);
    },
};

const EVENTS = {
    sync: async (device, { serverFault, dropboxFault }) => {
        device.interceptRequests((request, send) =>
            sendWithFault(isServerRequest(request) ? serverFault : dropboxFault, request, send),
        );
        device.platform.network.setOnline(true);
        await device.sync.syncNow();
        device.platform.network.setOnline(false);
    },
    changeClock: (device, { clockStepMs }) => device.platform.clock.advance(clockStepMs),
    relaunch: device => device.relaunch(),
    loseServerDatabase: () => context.server.loseDatabase(),
};

const fault = fc.constantFrom("none", "none", "down", "lostReply");
const stepArbitrary = fc.record({
    action: fc.oneof(
        { weight: 8, arbitrary: fc.constant("sync") },
        { weight: 3, arbitrary: fc.constantFrom("addSale", "editSale") },
        { weight: 10, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
        { weight: 2, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
    ),
    deviceIndex: fc.nat(2),
    index: fc.nat(50),
    name: fc.constantFrom("Mug", "MUG", "Vase", "Bowl", "Crème", "CRÈME"),
    money: fc.nat(99_999).map(cents => (cents / 100).toFixed(2)),
    quantity: fc.constantFrom("1", "3", "0.125"),
    clockStepMs: fc.constantFrom(-365 * DAY_MS, -DAY_MS, DAY_MS, 365 * DAY_MS),
    serverFault: fault,
    dropboxFault: fault,
});

const readTable = (device, table) => selectRecords(device.database, table, "ORDER BY id");

const addVersions = async (model, device, tables) => {
    for (const table of tables) {
        model.addVersions(table.name, await readTable(device, table));
    }
};

/** Sync itself writes settings and items, but a sale's versions come from edits alone. */
const TABLES_WRITTEN_BY_SYNC = SYNCED_TABLES.filter(table => table !== SALES_TABLE);

const addOfflineDevice = async (email, { clockOffsetMs = 0, interceptor }) => {
    const device = await context.addDevice({ email });
    device.platform.appState.setState("background");
    device.platform.clock.advance(clockOffsetMs);
    await device.cloudAccounts.dropbox.connect();
    device.interceptRequests(interceptor);
    await device.startSharing();
    await device.backup.connectTarget("local");
    await device.backup.backUpNow("local");
    device.platform.network.setOnline(false);
    return device;
};

const syncUntilStable = async (devices, model) => {
    const readRevisions = async () =>
        String(await Promise.all(devices.map(device => getDataRevision(device.database))));
    for (const device of devices) {
        device.interceptRequests();
        device.platform.network.setOnline(true);
        await device.sync.reconnect();
    }
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
        const revisionsBefore = await readRevisions();
        for (const device of devices) {
            await device.sync.syncNow();
            await addVersions(model, device, TABLES_WRITTEN_BY_SYNC);
        }
        if (round > 0 && (await readRevisions()) === revisionsBefore) {
            return;
        }
    }
    throw new Error(`The devices still change after ${MAX_ROUND_COUNT} rounds`);
};

const expectToMatchModel = async (device, model) => {
    // A sale's itemName is derived from its item on each device.
    const omitItemName = ({ itemName, ...record }) => record;
    for (const table of SYNCED_TABLES) {
        expect((await readTable(device, table)).map(omitItemName)).toEqual(
            model.listWinners(table.name).map(omitItemName),
        );
    }
    const { recordCount, amount, profit } = await getTotals(device.database, EMPTY_FILTER);
    expect({ recordCount, amount: scaleTotal(amount), profit: scaleTotal(profit) }).toEqual(
        model.getTotals(),
    );
};

const expectConvergence = async steps => {
    const email = `${randomUUID()}@example.com`;
    const model = createSyncModel();
    const devices = [];
    for (const clockOffsetMs of [0, DAY_MS / 24, -365 * DAY_MS]) {
        devices.push(await addOfflineDevice(email, { clockOffsetMs }));
    }
    await addVersions(model, devices[0], SYNCED_TABLES);

    for (const step of steps) {
        const device = devices[step.deviceIndex];
        devices.forEach(({ platform }) => platform.clock.advance(60_000));
        await (EDITS[step.action] ?? EVENTS[step.action])(device, step);
        await addVersions(
            model,
            device,
            EDITS[step.action] ? SYNCED_TABLES : TABLES_WRITTEN_BY_SYNC,
        );
    }
    await syncUntilStable(devices, model);
    // Either transport alone must give a new device everything.
    for (const isBlocked of [isServerRequest, isDropboxRequest]) {
        devices.push(await addOfflineDevice(email, { interceptor: blockRequests(isBlocked) }));
    }

    for (const device of devices) {
        await expectToMatchModel(device, model);
        expect(await readTable(device, SALES_TABLE)).toEqual(
            await readTable(devices[0], SALES_TABLE),
        );
        const itemNames = (await device.listItems()).map(item => item.name.toLowerCase());
        expect(itemNames).toEqual([...new Set(itemNames)]);
    }
};

test(
    "three devices and two new ones end identical, with each record at its winning version",
    async () => {
        const steps = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

        await fc.assert(fc.asyncProperty(steps, expectConvergence), {
            seed: Number(SYNC_SEED),
            numRuns: Number(SYNC_RUN_COUNT),
            endOnFailure: true,
            unbiased: true,
        });
    },
    SYNC_RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
