import { randomUUID } from "node:crypto";
import { createMailboxClient } from "../../../dev/testing/createMailboxClient";
import {
    parseCsvReport,
    parseHtmlReport,
    parseSpreadsheetReport,
} from "../../../dev/testing/reportParsers";
import { blockRequests, isServerRequest, setUpSyncTest } from "../../../dev/testing/setUpSyncTest";
import { GO_SERVER_START_TIMEOUT_MS, startGoServer } from "../../../dev/testing/startGoServer";
import { runBackgroundTask } from "../startServices";
import { buildMonthlyReport } from "./buildMonthlyReport";
import { CHECK_INTERVAL_MS } from "./createReportMailService";

const BEFORE_DUE_DATE = new Date("2027-01-09T12:00").getTime();
const DUE_DATE = new Date("2027-01-10T12:00").getTime();
const DECEMBER_SALE = { soldAt: "2026-12-15T12:00", unitPrice: "15.00", unitCost: "4.00" };
const SALE_WITHOUT_COST = { ...DECEMBER_SALE, id: "mug", unitCost: "0.00", isCostMissing: true };

const context = setUpSyncTest();
let server, address, mailbox, phone;

const isMailRequest = request => request.url.includes("/report-mail");
const isUpload = request => request.url.endsWith("/report-mail/reports");
const createAddress = () => `${randomUUID()}@example.com`;

const syncAndCheck = device => runBackgroundTask(device.platform);

const addDevice = async () => {
    const device = await context.addDevice({ serverUrl: server.baseUrl });
    device.platform.clock.setTime(BEFORE_DUE_DATE);
    await device.startSharing();
    return device;
};

const changeSettings = async settings => {
    await phone.seed({ settings });
    await syncAndCheck(phone);
};

const enableReportMail = () =>
    changeSettings({
        isMonthlyReportEnabled: true,
        defaultEmail: address,
        monthlyReportFormat: "csv",
    });

const reachDueDate = (device = phone) => {
    device.platform.clock.setTime(DUE_DATE);
    return syncAndCheck(device);
};

const recordRequests = (isRecorded, interceptor = blockRequests(() => false)) => {
    const requests = [];
    phone.interceptRequests((request, send) => {
        if (isRecorded(request)) {
            requests.push(request);
        }
        return interceptor(request, send);
    });
    return requests;
};

const getServerState = async () => (await phone.sync.serverClient.GET("/report-mail")).data;

const readTotalAmount = message => parseCsvReport(message.attachments[0].content).at(-1).Amount;

const sendDecember = () => phone.reportMail.sendNow({ month: "2026-12", address });

beforeAll(async () => {
    server = await startGoServer(context.cloud.baseUrl);
}, GO_SERVER_START_TIMEOUT_MS);
afterAll(() => server.close());

beforeEach(async () => {
    address = createAddress();
    mailbox = createMailboxClient(server.mailboxUrl);
    phone = await addDevice();
    await phone.addSale(DECEMBER_SALE);
});

test("no request is made while the email is off", async () => {
    const requests = recordRequests(isMailRequest);
    await reachDueDate();
    expect(requests).toEqual([]);
});

test("an unconfirmed address gets no report", async () => {
    await enableReportMail();
    await reachDueDate();
    const { recipient, lastDelivery } = await getServerState();
    expect([recipient.status, lastDelivery]).toEqual(["pending", undefined]);
});

test("a report past the size limit is refused on the device", async () => {
    const options = { month: "2026-12", format: "csv", maxBytes: 100 };
    await expect(buildMonthlyReport(phone.database, options)).rejects.toMatchObject({
        code: "report_too_large",
    });
});

describe("with a confirmed address", () => {
    beforeEach(async () => {
        await enableReportMail();
        await mailbox.submitLink(address);
        await phone.reportMail.refresh();
        await phone.reportMail.waitUntilIdle();
    });

    test("nothing is sent before the chosen day", async () => {
        await syncAndCheck(phone);
        expect((await getServerState()).lastDelivery).toBeUndefined();
    });

    test("the report holds last month's sales only", async () => {
        await phone.addSale({ ...DECEMBER_SALE, soldAt: "2027-01-01T00:00" });
        await reachDueDate();
        expect((await mailbox.waitForReports(address)).map(readTotalAmount)).toEqual(["15.00"]);
    });

    test.each([
        ["csv", "text/csv", text => parseCsvReport(text)[0].Item],
        ["html", "text/html", text => parseHtmlReport(text).records[0].Item],
        ["xml", "application/xml", text => parseSpreadsheetReport(text)[0].Item.value],
    ])("a report in %s arrives readable, as %s", async (format, contentType, readFirstItem) => {
        const itemName = "Crème <brûlée> & 茶 🍵";
        await phone.addSale({ itemName, soldAt: "2026-12-01T12:00" });
        await changeSettings({ monthlyReportFormat: format });
        await reachDueDate();
        const [{ attachments }] = await mailbox.waitForReports(address);
        expect(attachments).toMatchObject([
            {
                fileName: `sales-report-2026-12.${format}`,
                contentType: expect.stringContaining(contentType),
            },
        ]);
        expect(readFirstItem(attachments[0].content)).toBe(itemName);
    });

    test("a cost added on another device releases the report", async () => {
        const tablet = await addDevice();
        await phone.addSale(SALE_WITHOUT_COST);
        await reachDueDate();
        await tablet.sync.syncNow();
        await tablet.updateSale("mug", { unitCost: "5.00", isCostMissing: false });
        await tablet.sync.syncNow();
        await syncAndCheck(phone);
        const [{ attachments }] = await mailbox.waitForReports(address);
        expect(parseCsvReport(attachments[0].content).at(-1).Profit).toBe("21.00");
    });

    test("the report holds a sale that reached only Dropbox", async () => {
        const tablet = await addDevice();
        tablet.interceptRequests(blockRequests(isServerRequest));
        await tablet.addSale(DECEMBER_SALE);
        await tablet.sync.syncNow();
        phone.platform.clock.setTime(DUE_DATE);
        await phone.reportMail.retry();
        expect((await mailbox.waitForReports(address)).map(readTotalAmount)).toEqual(["30.00"]);
    });

    test("nothing is sent while the pull fails", async () => {
        phone.interceptRequests(blockRequests(request => request.url.includes("/sync/pull")));
        await expect(sendDecember()).rejects.toMatchObject({ code: "network" });
    });

    test("two devices send one mail", async () => {
        const tablet = await addDevice();
        await Promise.all([phone, tablet].map(device => reachDueDate(device)));
        await sendDecember();
        const reports = await mailbox.waitForReports(address, 2);
        expect(reports.filter(report => !report.text.includes("replaces it"))).toHaveLength(1);
    });

    test("missed months are sent in order", async () => {
        const uploads = recordRequests(isUpload);
        phone.platform.clock.setTime(new Date("2027-03-01T12:00").getTime());
        await syncAndCheck(phone);
        expect(uploads.map(({ body }) => JSON.parse(body).month)).toEqual(["2026-12", "2027-01"]);
    });

    test("a sale without a cost holds the report until it has one", async () => {
        await phone.addSale(SALE_WITHOUT_COST);
        await reachDueDate();
        expect((await getServerState()).lastDelivery).toBeUndefined();

        await phone.updateSale("mug", { unitCost: "4.00", isCostMissing: false });
        await syncAndCheck(phone);
        expect((await getServerState()).lastAutomaticMonth).toBe("2026-12");
    });

    test("sending a held report anyway closes its month", async () => {
        await phone.addSale(SALE_WITHOUT_COST);
        await reachDueDate();
        await sendDecember();
        expect((await getServerState()).lastAutomaticMonth).toBe("2026-12");
    });

    test("a corrected report is a second mail", async () => {
        await reachDueDate();
        await phone.addSale(DECEMBER_SALE);
        await sendDecember();
        const totals = (await mailbox.waitForReports(address, 2)).map(readTotalAmount);
        expect(totals.sort()).toEqual(["15.00", "30.00"]);
    });

    test("after a change of address, the report goes only to the new one", async () => {
        const newAddress = createAddress();
        await changeSettings({ defaultEmail: newAddress });
        await mailbox.submitLink(newAddress);
        await reachDueDate();
        await mailbox.waitForReports(newAddress);
        expect(await mailbox.listReports(address)).toEqual([]);
    });

    test("the old address is dropped even if the new one is refused", async () => {
        await changeSettings({ defaultEmail: "books(home@example.com" });
        expect(phone.reportMail.getState().failure.error.code).toBe("invalid_address");
        expect((await getServerState()).recipient).toBeUndefined();
    });

    test("turning the email off clears the server's recipient", async () => {
        await changeSettings({ isMonthlyReportEnabled: false });
        expect((await getServerState()).recipient).toBeUndefined();
    });

    test("a stopped address gets no further upload", async () => {
        await sendDecember();
        await mailbox.waitForReports(address);
        await mailbox.submitLink(address);
        const uploads = recordRequests(isUpload);
        await reachDueDate();
        expect(uploads).toEqual([]);
    });

    test("a failed upload is not repeated after each edit", async () => {
        phone.interceptRequests(blockRequests(isUpload));
        await reachDueDate();
        const requests = recordRequests(isMailRequest);
        await phone.addSale(DECEMBER_SALE);
        await syncAndCheck(phone);
        expect(requests).toEqual([]);
    });

    test("a failed upload is repeated at a later sync", async () => {
        phone.interceptRequests(blockRequests(isUpload));
        await reachDueDate();
        phone.interceptRequests();
        phone.platform.clock.advance(CHECK_INTERVAL_MS);
        await syncAndCheck(phone);
        expect(await mailbox.waitForReports(address)).toHaveLength(1);
    });

    test("the last delivery is known offline after a relaunch", async () => {
        await reachDueDate();
        phone.platform.network.setOnline(false);
        await phone.relaunch();
        expect(phone.reportMail.getState().serverState.lastDelivery.month).toBe("2026-12");
    });
});
