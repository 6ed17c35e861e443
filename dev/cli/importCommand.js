import { statSync } from "node:fs";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import { openDatabase } from "../../src/Database/openDatabase";
import { getSettings, updateSettings } from "../../src/Database/settingsRepository";
import { UserFacingError } from "../../src/Domain/errors";
import { findCurrency, getCurrencySettings } from "../../src/Domain/Money/currencies";
import { resolveMapping } from "../../src/Services/Import/mapping/resolveMapping";
import { readImportFile } from "../../src/Services/Import/reading/readImportFile";
import { runImport } from "../../src/Services/Import/runImport";
import { assertMappingComplete } from "../importFile";
import { openSqliteFile } from "../testing/createNodeSqlite";
import { createTestPlatform } from "../testing/createTestPlatform";
import { getImportTotals } from "../testing/getImportTotals";
import { assertAppDatabase } from "./assertAppDatabase";

const USAGE =
    "usage: import FILE [--database FILE] [--currency CODE] [--target sales|items]\n" +
    "       [--date-order dmy|mdy|ymd] [--decimal-mark .|,] [--negative-charges costs|credits]";

const ALLOWED_VALUES = {
    target: ["sales", "items"],
    "date-order": ["dmy", "mdy", "ymd"],
    "decimal-mark": [".", ","],
    "negative-charges": ["costs", "credits"],
};

const OPTIONS_BY_QUESTION = {
    dateOrder: "--date-order",
    decimalMark: "--decimal-mark",
    areNegativeChargesCosts: "--negative-charges",
    isCurrencyAccepted: "--currency",
};

const parseCommandArguments = commandArguments => {
    const names = ["database", "currency", ...Object.keys(ALLOWED_VALUES)];
    const options = Object.fromEntries(names.map(name => [name, { type: "string" }]));
    const { values, positionals } = parseArgs({
        args: commandArguments,
        options,
        allowPositionals: true,
    });
    const isAllowed = ([name, allowed]) => !(name in values) || allowed.includes(values[name]);
    if (positionals.length !== 1 || !Object.entries(ALLOWED_VALUES).every(isAllowed)) {
        throw new Error(USAGE);
    }
    const currency = values.currency && findCurrency(values.currency.toUpperCase());
    if (currency === null) {
        throw new Error(`--currency must be an ISO 4217 code, got ${values.currency}`);
    }
    const negativeCharges = values["negative-charges"];
    const choices = {
        target: values.target,
        dateOrder: values["date-order"],
        decimalMark: values["decimal-mark"],
        areNegativeChargesCosts: negativeCharges && negativeCharges === "costs",
    };
    return { path: resolve(positionals[0]), databasePath: values.database, currency, choices };
};

/** Opens the database at `path`, which is created if missing; without a path, a temporary one. */
const openDatabaseAt = async (platform, path) => {
    if (path === undefined) {
        return openDatabase(platform);
    }
    const connection = openSqliteFile(path);
    const tables = await connection.query("SELECT 1 FROM sqlite_schema LIMIT 1");
    if (tables.length > 0) {
        await assertAppDatabase(connection, path);
    }
    return openDatabase({ ...platform, sqlite: { openConnection: async () => connection } });
};

const setCurrency = async (database, currency) => {
    if ((await getSettings(database)).currencyCode !== currency.code) {
        await database.transaction(transaction =>
            updateSettings(transaction, getCurrencySettings(currency)),
        );
    }
};

const importTable = async (database, table, { currency, choices }) => {
    if (currency) {
        await setCurrency(database, currency);
    }
    // No step confirms a guess, so a sheet without dates is refused rather than taken as items.
    const target = choices.target ?? table.layout?.target ?? "sales";
    const mapping = await resolveMapping(database, table, { ...choices, target });
    assertMappingComplete(mapping);
    const result = await runImport(database, {
        table,
        mapping: { ...mapping, findFeePreset: () => null },
    });
    const { addedCount, skippedCount, failedCount, ledgerCheck } = result;
    return {
        addedCount,
        skippedCount,
        failedCount,
        failures: result.failures.map(({ rowNumber, reason }) => ({ rowNumber, reason })),
        ...(await getImportTotals(database)),
        ...(ledgerCheck && { ledgerCheck }),
    };
};

/** Writes the result, or the reason for a refusal, as JSON to the stream `output`. */
export const runImportCommand = async (commandArguments, output = process.stdout) => {
    const { path, databasePath, ...options } = parseCommandArguments(commandArguments);
    const writeJson = value => output.write(`${JSON.stringify(value, null, 4)}\n`);
    const platform = createTestPlatform();
    let database;
    try {
        const file = { name: basename(path), size: statSync(path).size, path };
        const table = await readImportFile(platform.files, file);
        database = await openDatabaseAt(platform, databasePath);
        writeJson(await importTable(database, table, options));
    } catch (error) {
        if (error instanceof UserFacingError) {
            const option = OPTIONS_BY_QUESTION[error.code];
            error.message += option ? ` Choose with ${option}.` : "";
            writeJson({ error: error.message, code: error.code });
        }
        throw error;
    } finally {
        await database?.close();
        platform.dispose();
    }
};
