import { parseCsvReport } from "../dev/testing/reportParsers";
import { expect } from "./support/fixtures";
import { answerDialog, getButton, getHeading } from "./support/locators";
import {
    ADDRESS,
    expectCardText,
    fillMailSheet,
    getMailCard,
    getMailSwitch,
    overrideServerState,
    reopenReports,
    test,
    turnOnMail,
} from "./support/reportMailActions";
import { expectTotals } from "./support/salesActions";
import { choosePreset } from "./support/summaryActions";

const MUG = { soldAt: "2026-12-15T17:00Z", quantity: "2", unitPrice: "15.00", unitCost: "4.25" };
const SALE_WITHOUT_COST = { ...MUG, unitCost: "0.00", isCostMissing: true };

test.slow();

test("last month's report reaches the mailbox with the app's totals", async ({
    page,
    openReports,
    mailbox,
}) => {
    await openReports({ sales: [MUG, { ...MUG, fees: "1.10" }, { unitPrice: "99.00" }] });
    await choosePreset(page, "Last month");
    await expectTotals(page, { sales: "$60.00", cost: "$18.10", profit: "$41.90" });

    await fillMailSheet(page);
    await expect(page.getByText(/^December 2026 goes out once the address is/)).toBeVisible();
    await getButton(page, "Turn on").click();
    await expectCardText(page, "Address not confirmed yet");
    const [confirmation] = await mailbox.waitForMessages(ADDRESS);
    const recipientPage = await page.context().newPage();
    await recipientPage.goto(confirmation.links[0]);
    await getButton(recipientPage, "Confirm address").click();

    await expectCardText(page, `Sent to ${ADDRESS}`);
    const [{ attachments }] = await mailbox.waitForReports(ADDRESS);
    expect(attachments[0].fileName).toBe("sales-report-2026-12.csv");
    expect(parseCsvReport(attachments[0].content).at(-1)).toMatchObject({
        Amount: "60.00",
        Profit: "41.90",
    });
});

test("the home screen asks for a review while a sale has no cost", async ({
    page,
    openReports,
    mailbox,
}) => {
    await openReports({ sales: [SALE_WITHOUT_COST] });
    await turnOnMail(page);
    await mailbox.submitLink(ADDRESS);
    await expectCardText(page, "Review December 2026 first");
    await getButton(page, "Back").click();

    await getButton(page, "Review").click();
    expect(await mailbox.listReports(ADDRESS)).toEqual([]);
    await getButton(page, "Send anyway").click();
    await answerDialog(page, "Send");

    await expectCardText(page, `Sent to ${ADDRESS}`);
    await expect(getButton(page, "Send anyway")).toBeHidden();
});

test("Send now is refused once the recipient has stopped", async ({
    page,
    openReports,
    mailbox,
}) => {
    await openReports({ sales: [MUG] });
    await turnOnMail(page);
    await mailbox.submitLink(ADDRESS);
    await expectCardText(page, `Sent to ${ADDRESS}`);
    await getButton(page, "Send December 2026 now").click();
    await mailbox.submitLink(ADDRESS);

    await answerDialog(page, "Send");

    await expect(page.getByRole("alertdialog")).toContainText("has stopped the reports");
    await answerDialog(page, "OK");
    await expectCardText(page, "The recipient stopped the reports");
    expect(await mailbox.listReports(ADDRESS)).toHaveLength(1);
});

test("the confirmation link can be sent again", async ({ page, openReports, mailbox }) => {
    await openReports();
    await turnOnMail(page);
    await mailbox.waitForMessages(ADDRESS);

    await getButton(page, "Resend link").click();

    expect(await mailbox.waitForMessages(ADDRESS, 2)).toHaveLength(2);
});

test("the email cannot be turned on without sharing", async ({ page, openApp, server }) => {
    await openApp({ serverUrl: server.baseUrl });
    await getButton(page, "Reports").click();

    await expectCardText(page, "Sharing is off");
    await expect(getMailSwitch(page)).toBeDisabled();
});

test("the card disappears when the server turns report mail off", async ({ page, openReports }) => {
    await openReports();
    await expect(getMailCard(page)).toBeVisible();
    await overrideServerState(page, { isAvailable: false });

    await reopenReports(page);

    await expect(getMailCard(page)).toBeHidden();
});

test("the card is hidden without a server", async ({ page, openApp }) => {
    await openApp();
    await getButton(page, "Reports").click();

    await expect(getHeading(page, "Format")).toBeVisible();
    await expect(getMailCard(page)).toBeHidden();
});
