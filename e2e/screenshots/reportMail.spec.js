import { answerDialog, getButton } from "../support/locators";
import {
    ADDRESS,
    expectCardText,
    fillMailSheet,
    getMailCard,
    overrideServerState,
    reopenReports,
    test,
    turnOnMail,
} from "../support/reportMailActions";
import { captureScreen } from "./captureScreen";

const SALE = { soldAt: "2026-12-15T17:00Z", unitPrice: "15.00", unitCost: "4.00" };

const captureCard = async (page, text, name) => {
    await expectCardText(page, text);
    await getMailCard(page).evaluate(card => card.scrollIntoView());
    await captureScreen(page, `report-mail-${name}`);
};

test("monthly email", async ({ page, openReports, mailbox }) => {
    const device = await openReports({
        sales: [SALE, { ...SALE, itemName: "Bowl", unitCost: "0.00", isCostMissing: true }],
    });
    await captureCard(page, "your accountant", "off");
    await fillMailSheet(page);
    await captureScreen(page, "report-mail-sheet");
    await getButton(page, "Turn on").click();
    await captureCard(page, "not confirmed yet", "unconfirmed");

    await mailbox.submitLink(ADDRESS);
    await expectCardText(page, "Review December");
    await getButton(page, "Back").click();
    await captureScreen(page, "report-mail-home");
    await getButton(page, "Review").click();
    await captureCard(page, "Review December", "review");
    await getButton(page, "Send anyway").click();
    await captureScreen(page, "report-mail-confirm");
    await answerDialog(page, "Send");
    await captureCard(page, "Sent to", "sent");

    await device.control("network.setOnline", false);
    await captureCard(page, "offline", "offline");
    await device.control("network.setOnline", true);
    await mailbox.submitLink(ADDRESS);
    await reopenReports(page);
    await captureCard(page, "stopped", "stopped");
});

test("monthly email that fails", async ({ page, openReports, mailbox }) => {
    await overrideServerState(page, { maxReportBytes: 10 });
    await openReports({ sales: [SALE] });
    await turnOnMail(page);
    await mailbox.submitLink(ADDRESS);
    await captureCard(page, "too large", "too-large");

    const delivery = { address: ADDRESS, month: "2026-12", updatedAt: "2027-01-10T17:00:00Z" };
    const textsByStatus = {
        retrying: "Delayed",
        canceled: "Cancelled",
        failed: "wasn’t delivered",
    };
    for (const [status, text] of Object.entries(textsByStatus)) {
        await overrideServerState(page, {
            lastAutomaticMonth: delivery.month,
            lastDelivery: { ...delivery, status },
        });
        await reopenReports(page);
        await captureCard(page, text, status);
    }

    const refusal = { code: "report_limit_reached", message: "", retryAfterSeconds: 20_000 };
    await page.route("**/report-mail/reports", route =>
        route.fulfill({ status: 429, json: refusal }),
    );
    await getButton(page, "Send again").click();
    await answerDialog(page, "Send");
    await page.getByText("The daily limit").waitFor();
    await captureScreen(page, "report-mail-limit");
});

test("monthly email without sharing", async ({ page, openApp, server }) => {
    await openApp({ serverUrl: server.baseUrl });
    await getButton(page, "Reports").click();
    await captureCard(page, "Sharing is off", "sharing-off");
});
