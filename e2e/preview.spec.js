import { expect, test } from "./support/fixtures";

test("a database copied as bytes can be attached after a relaunch", async ({ page, openApp }) => {
    const device = await openApp();
    await page.evaluate(async () => {
        const { sqlite, files } = window.preview.platform;
        const { query } = await sqlite.openConnection("source.db");
        await query("CREATE TABLE numbers AS SELECT 7 AS value");
        await query("VACUUM INTO ?", ["/cache/copy.db"]);
        await files.writeBytes("/backups/copy.db", await files.readBytes("/cache/copy.db"));
    });

    await device.relaunch();

    const rows = await page.evaluate(async () => {
        const { query } = await window.preview.platform.sqlite.openConnection("other.db");
        await query("ATTACH ? AS copy", ["/backups/copy.db"]);
        return query("SELECT value FROM copy.numbers");
    });
    expect(rows).toEqual([{ value: 7 }]);
});

test("the share sheet receives a file that was written in parts", async ({ page, openApp }) => {
    const device = await openApp();
    await device.control("files.writeText", "/cache/report.csv", "Café,");
    await device.control("files.appendText", "/cache/report.csv", "12.00");

    const sharing = device.control("sharing.shareFile", { path: "/cache/report.csv" });
    await page.getByRole("dialog", { name: "Share sheet" }).getByText("Close").click();
    await sharing;

    expect(await device.listSharedFiles()).toMatchObject([
        { name: "report.csv", text: "Café,12.00" },
    ]);
});

test("a second device has storage of its own", async ({ openApp, openSecondDevice }) => {
    const firstDevice = await openApp();
    await firstDevice.control("files.writeText", "/cache/note.txt", "first");

    const secondDevice = await openSecondDevice();

    expect(await secondDevice.control("files.exists", "/cache/note.txt")).toBe(false);
});

test.describe("in a wide window", () => {
    test.use({ viewport: { width: 1400, height: 1000 } });

    const getDeviceFrame = (page, name) => page.frameLocator(`iframe[title="Device ${name}"]`);

    test.beforeEach(async ({ page }) => {
        await page.goto("/?server=&cloud=&time=2027-01-10T14:35");
        await getDeviceFrame(page, "A").getByText("Speckled stoneware mug").first().waitFor();
    });

    test("the second device opens empty beside the first", async ({ page }) => {
        await page.getByRole("button", { name: "Open a second device" }).click();

        await expect(getDeviceFrame(page, "A2").getByText("No sales yet")).toBeVisible();
    });

    test("erasing a device removes its files", async ({ page }) => {
        const [, frame] = page.frames();
        await frame.evaluate(() => window.preview.platform.files.writeText("/cache/note.txt", "a"));

        await Promise.all([
            page.waitForEvent("framenavigated"),
            page.getByRole("button", { name: "Erase device" }).click(),
        ]);

        await frame.waitForFunction(() => window.preview !== undefined);
        const names = await frame.evaluate(() => window.preview.platform.files.listNames("/cache"));
        expect(names).toEqual([]);
    });
});
