import { once } from "node:events";
import { parseArgs } from "node:util";
import { isMatch } from "date-fns/isMatch";
import { parseISO } from "date-fns/parseISO";
import { DATABASE_FILE_NAME, openDatabase } from "../../src/Database/openDatabase";
import { ALL_TIME, getDaysRange } from "../../src/Domain/Dates/periods";
import { REPORT_FORMATS } from "../../src/Services/Reports/reportFormats";
import { streamReport } from "../../src/Services/Reports/streamReport";
import { createTestPlatform } from "../testing/createTestPlatform";
import { assertAppDatabase } from "./assertAppDatabase";

const USAGE =
    "usage: report --database FILE --format csv|html|xml [--from YYYY-MM-DD --to YYYY-MM-DD]";

const OPTIONS = {
    database: { type: "string" },
    format: { type: "string" },
    from: { type: "string" },
    to: { type: "string" },
};

const isDay = text => text?.length === 10 && isMatch(text, "yyyy-MM-dd");

const parseRange = ({ from, to }) => {
    if (from === undefined && to === undefined) {
        return ALL_TIME;
    }
    if (!isDay(from) || !isDay(to) || from > to) {
        throw new Error(`--from and --to must be YYYY-MM-DD dates in order, got ${from} and ${to}`);
    }
    return getDaysRange(parseISO(from), parseISO(to));
};

/** Opening migrates a database, so a copy is opened and the file at `path` stays as it is. */
const openDatabaseCopy = async (platform, path) => {
    await platform.files.copy(path, `${platform.files.databaseDirectory}/${DATABASE_FILE_NAME}`);
    const connection = await platform.sqlite.openConnection(DATABASE_FILE_NAME);
    await assertAppDatabase(connection, path);
    await connection.close();
    return openDatabase(platform);
};

/** Writes the report to the stream `output`. */
export const runReportCommand = async (commandArguments, output = process.stdout) => {
    const { values } = parseArgs({ args: commandArguments, options: OPTIONS });
    if (!values.database || !Object.hasOwn(REPORT_FORMATS, values.format)) {
        throw new Error(USAGE);
    }
    const range = parseRange(values);
    const platform = createTestPlatform();
    try {
        const database = await openDatabaseCopy(platform, values.database);
        await streamReport(database, { format: values.format, range }, async text => {
            if (!output.write(text)) {
                await once(output, "drain");
            }
        });
    } finally {
        platform.dispose();
    }
};
