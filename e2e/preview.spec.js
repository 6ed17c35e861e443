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
