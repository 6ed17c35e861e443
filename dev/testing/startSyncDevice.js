import { loadItemLookup } from "../../src/Database/itemsRepository";
import { updateRecords } from "../../src/Database/recordWriter";
import { SALES_TABLE } from "../../src/Database/tables";
import { startServices } from "../../src/Services/startServices";
import { seedDatabase } from "../demoData/seedDatabase";
import { importFile } from "../importFile";
import { createNetwork, requireNetwork } from "../standIns/createNetwork";
import { createTestPlatform } from "./createTestPlatform";
import { listLiveRecords } from "./listLiveRecords";
import { sendNodeHttpRequest } from "./sendNodeHttpRequest";
import { writePickedFile } from "./writePickedFile";

const forwardRequest = (request, send) => send(request);

/**
 * Starts the app's services on a test platform that uses the fake `cloud` as `email`, and the
 * server at `serverUrl`. Other options replace members of the platform.
 */
export const startSyncDevice = async ({ cloud, email, serverUrl, ...overrides }) => {
    const network = createNetwork();
    let intercept = forwardRequest;
    const platform = createTestPlatform({
        config: { ...cloud.config, serverUrl },
        oauth: cloud.createOauth(email),
        network,
        sendHttpRequest: requireNetwork(network, request =>
            intercept(request, sendNodeHttpRequest),
        ),
        ...overrides,
    });

    const device = {
        platform,
        ...(await startServices(platform)),

        /** Routes requests through `interceptor(request, send)`; without one, sends them as is. */
        interceptRequests: (interceptor = forwardRequest) => {
            intercept = interceptor;
        },

        relaunch: async () => {
            await device.stop();
            Object.assign(device, await startServices(platform));
        },

        startSharing: async () => {
            await device.sync.startSharing(() => true);
            await device.sync.syncNow();
        },

        getTransportStatus: name =>
            device.sync.getStatus().transports.find(transport => transport.name === name),

        seed: records => seedDatabase(device.database, records),
        addSale: sale => device.seed({ sales: [sale] }),
        updateRecord: (table, id, fields) =>
            device.database.transaction(transaction =>
                updateRecords(transaction, table, [id], fields),
            ),
        updateSale: (id, fields) => device.updateRecord(SALES_TABLE, id, fields),

        importText: async text => {
            const { files } = platform;
            const file = await writePickedFile(files, text);
            return importFile({ database: device.database, files }, file);
        },

        listSales: () => listLiveRecords(device.database, SALES_TABLE),
        listSaleIds: async () => (await device.listSales()).map(sale => sale.id),
        listItems: async () => (await loadItemLookup(device.database)).liveItems,
    };
    return device;
};

/** Syncs `devices` in turn, twice, so that each has received the changes of all the others. */
export const syncDevices = async (...devices) => {
    for (const device of [...devices, ...devices]) {
        await device.sync.syncNow();
    }
};
