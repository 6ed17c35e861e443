import { createMailboxClient } from "../../dev/testing/createMailboxClient";
import { expect } from "./fixtures";
import { fillFields, getButton, getRadio, getSheet } from "./locators";
import { test as serverTest, shareFromHome } from "./syncActions";

export const ADDRESS = "accountant@example.com";

/** Adds `mailbox`, and `openReports(options)`: a sharing device on the Reports screen. */
export const test = serverTest.extend({
    mailbox: ({ server }, use) => use(createMailboxClient(server.mailboxUrl)),
    openReports: ({ openApp, server }, use) =>
        use(async options => {
            const device = await openApp({ serverUrl: server.baseUrl, ...options });
            await shareFromHome(device);
            await getButton(device.page, "Reports").click();
            return device;
        }),
});

export const getMailCard = page => page.getByRole("group", { name: "Monthly email" });

export const getMailSwitch = page => getMailCard(page).getByRole("switch");

export const expectCardText = (page, text) =>
    expect(getMailCard(page)).toContainText(text, { timeout: 20_000 });

/** Opens the sheet from the switch and fills it in for a CSV report to `ADDRESS`. */
export const fillMailSheet = async page => {
    await getMailSwitch(page).click();
    const sheet = getSheet(page, "Email last month’s report");
    await fillFields(sheet, { "Report email": ADDRESS });
    await getRadio(sheet, "CSV").click();
};

export const turnOnMail = async page => {
    await fillMailSheet(page);
    await getButton(page, "Turn on").click();
};

/** Replaces fields of the server's answers to `GET /report-mail` with `overrides`. */
export const overrideServerState = (page, overrides) =>
    page.route("**/report-mail", async route => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
    });

/** Leaves the screen and opens Reports, which reads the server's state again. */
export const reopenReports = async page => {
    await getButton(page, "Back").click();
    await getButton(page, "Reports").click();
};
