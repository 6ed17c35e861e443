import { existsSync } from "node:fs";
import { DATABASE_FILE_NAME } from "../../src/Database/openDatabase";
import { openSqliteFile } from "../testing/createNodeSqlite";
import { parseCsvReport } from "../testing/reportParsers";
import { startReportDevice } from "../testing/startReportDevice";
import { runReportCommand } from "./reportCommand";

const SALES = [
    { soldAt: "2026-12-31T23:55", itemName: "Mug" },
    { soldAt: "2027-01-01T00:05", itemName: "Bowl" },
];

let device;
let databasePath;

beforeEach(async () => {
    device = await startReportDevice({ sales: SALES });
    databasePath = `${device.files.databaseDirectory}/${DATABASE_FILE_NAME}`;
});

const runCommand = async (path, ...options) => {
    const chunks = [];
    await runReportCommand(["--database", path, ...options], { write: text => chunks.push(text) });
    return chunks.join("");
};

test.each(["csv", "xml"])("prints the app's %s report", async format => {
    expect(await runCommand(databasePath, "--format", format)).toBe(
        await device.renderReport(format),
    );
});

test("--from and --to select whole local days", async () => {
    const dates = ["--from", "2026-12-31", "--to", "2026-12-31"];

    const text = await runCommand(databasePath, "--format", "csv", ...dates);

    expect(parseCsvReport(text).map(row => row.Item)).toEqual(["Mug", ""]);
});

test.each([
    [["--format", "pdf"], /^usage/],
    [["--format", "csv", "--from", "2026-12-01"], /--from and --to/],
    [["--format", "csv", "--from", "2026-02-31", "--to", "2026-12-01"], /--from and --to/],
    [["--format", "csv", "--from", "2026-12-02", "--to", "2026-12-01"], /--from and --to/],
])("refuses %j", async (options, expectedMessage) => {
    await expect(runCommand(databasePath, ...options)).rejects.toThrow(expectedMessage);
});

test("a missing database is refused, not created", async () => {
    const path = `${device.files.cacheDirectory}/missing.db`;

    await expect(runCommand(path, "--format", "csv")).rejects.toThrow(/no such file/);

    expect(existsSync(path)).toBe(false);
});

test("another app's database is refused", async () => {
    const path = `${device.files.cacheDirectory}/other.db`;
    const connection = openSqliteFile(path);
    await connection.query("CREATE TABLE notes (text)");
    await connection.close();

    await expect(runCommand(path, "--format", "csv")).rejects.toThrow("not a Marginbook database");
});
