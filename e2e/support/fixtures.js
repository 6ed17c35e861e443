import { test as baseTest, expect } from "@playwright/test";
import { startFakeCloud } from "../../dev/fakeCloud/startFakeCloud";
import { openDevice } from "./openDevice";

export { expect };

export const test = baseTest.extend({
    /** The system text size of the device of `openApp`. */
    textScale: [1, { option: true }],

    /** Fails the test on an uncaught error or rejection in any context passed to this function. */
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    watchPageErrors: async ({}, use) => {
        const errors = [];
        await use(context =>
            context.on("weberror", event => errors.push(event.error().stack || event.error())),
        );
        expect(errors, "page errors").toEqual([]);
    },

    context: async ({ context, watchPageErrors }, use) => {
        watchPageErrors(context);
        await use(context);
    },

    /** An empty Dropbox and Google Drive for this test, with their controls. */
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    fakeCloud: async ({}, use) => {
        const fakeCloud = await startFakeCloud();
        await use(fakeCloud);
        await fakeCloud.close();
    },

    /** Launches the app in `page`, and resolves to the device's controls. */
    openApp: ({ page, fakeCloud, textScale }, use) =>
        use(options => openDevice(page, { cloudUrl: fakeCloud.baseUrl, textScale, ...options })),

    /** Like `openApp`, in a new browser context with its own storage and the same fake cloud. */
    openSecondDevice: async ({ browser, fakeCloud, watchPageErrors }, use) => {
        const contexts = [];
        await use(async options => {
            const context = await browser.newContext();
            contexts.push(context);
            watchPageErrors(context);
            return openDevice(await context.newPage(), { cloudUrl: fakeCloud.baseUrl, ...options });
        });
        await Promise.all(contexts.map(context => context.close()));
    },
});
