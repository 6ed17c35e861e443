import { getSamplePath } from "../importSamples/getSamplePath";
import { createTestPlatform } from "../testing/createTestPlatform";
import { runImportCommand } from "./importCommand";

const runCommand = async (...commandArguments) => {
    let text = "";
    await runImportCommand(commandArguments, { write: chunk => (text += chunk) });
    return JSON.parse(text);
};

const writeSheet = async content => {
    const { files } = createTestPlatform();
    const path = `${files.cacheDirectory}/sheet.csv`;
    await files.writeText(path, content);
    return path;
};

test("it prints the counts, the failures and the totals", async () => {
    const path = await writeSheet("Date,Item,Price,Cost\n2025-03-14,Mug,9,4\n2025-02-31,Jug,9,4");

    expect(await runCommand(path)).toEqual({
        addedCount: 1,
        skippedCount: 0,
        failedCount: 1,
        failures: [{ rowNumber: 3, reason: "invalid date" }],
        saleCount: 1,
        totalAmount: "9.00",
        totalProfit: "5.00",
    });
});

test("with --database, the totals cover earlier imports", async () => {
    const options = ["--database", `${createTestPlatform().files.databaseDirectory}/cli.db`];
    await runCommand(getSamplePath("mercari.csv"), ...options);

    expect((await runCommand(getSamplePath("depop.csv"), ...options)).saleCount).toBe(14);
});

test("a file in another currency needs --currency", async () => {
    const path = getSamplePath("ebay-transactions-uk.csv");

    await expect(runCommand(path)).rejects.toThrow("--currency");
    expect((await runCommand(path, "--currency", "GBP")).totalProfit).toBe("13.51");
});

test("an ambiguous date needs --date-order", async () => {
    const path = await writeSheet("Date,Item,Price\n03/04/2025,Mug,9");

    await expect(runCommand(path)).rejects.toThrow("--date-order");
    expect((await runCommand(path, "--date-order", "dmy")).addedCount).toBe(1);
});

test("a sheet without dates needs --target items", async () => {
    const path = await writeSheet("Name,Price\nMug,9");

    await expect(runCommand(path)).rejects.toMatchObject({ code: "missing-columns" });
    expect((await runCommand(path, "--target", "items")).addedCount).toBe(1);
});
