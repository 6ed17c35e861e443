/** Sunday, in the tests' time zone. */
const DEFAULT_TIME = "2027-01-10T14:35:00";

// A development server that has just started bundles its dependencies on the first request.
const START_TIMEOUT_MS = 45_000;

const waitUntilStarted = page =>
    page.waitForFunction(() => window.preview !== undefined, null, { timeout: START_TIMEOUT_MS });

const createDevice = page => {
    const control = (methodPath, ...parameters) =>
        page.evaluate(
            ([[member, method], values]) => window.preview.platform[member][method](...values),
            [methodPath.split("."), parameters],
        );

    return {
        page,
        /** Calls a stand-in's method, such as `control("clock.advance", 30_000)`. */
        control,
        leaveApp: () => control("appState.setState", "background"),
        returnToApp: () => control("appState.setState", "active"),
        relaunch: async () => {
            await page.reload();
            await waitUntilStarted(page);
        },
        /** Resolves to what the app has shared or emailed, oldest first. */
        listSharedFiles: () =>
            page.evaluate(() =>
                window.preview.platform.sharing.calls.map(call => ({ ...call, bytes: undefined })),
            ),
        /** Presses `button` and answers the file picker with a path or `{name, content}`. */
        pickFile: async (button, file) => {
            const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
            await chooser.setFiles(
                typeof file === "string"
                    ? file
                    : {
                          name: file.name,
                          mimeType: "text/plain",
                          buffer: Buffer.from(file.content),
                      },
            );
        },
        /** Presses `button` and signs in to the fake cloud as `email`. */
        signIn: async (button, email = "seller@example.com") => {
            const [popup] = await Promise.all([page.waitForEvent("popup"), button.click()]);
            await popup.getByLabel("Another account").fill(email);
            // The app closes the popup as soon as it is redirected, which can interrupt a click.
            const closed = popup.waitForEvent("close");
            await popup.getByRole("button", { name: "Allow" }).dispatchEvent("click");
            await closed;
        },
        /** Answers the open date or time picker with "2027-01-09" or "14:35". */
        pickDateTime: async text => {
            const dialog = page.getByRole("dialog", { name: /^Select (date|time)$/ });
            await dialog.locator("input").fill(text);
            await dialog.getByRole("button", { name: "OK" }).click();
        },
    };
};

/** Launches the app in `page`; docs/development.md lists the options. */
export const openDevice = async (page, options) => {
    const {
        hasDemoData,
        time = DEFAULT_TIME,
        serverUrl = "",
        cloudUrl,
        textScale = 1,
        switches,
        ...seed
    } = options;
    if (Object.keys(seed).length > 0) {
        await page.addInitScript(value => (window.previewSeed = value), seed);
    }
    const query = new URLSearchParams({
        frame: "off",
        data: hasDemoData ? "demo" : "empty",
        server: serverUrl,
        cloud: cloudUrl,
        textScale,
        ...(time && { time }),
        ...switches,
    });
    await page.goto(`/?${query}`);
    await waitUntilStarted(page);
    return createDevice(page);
};
