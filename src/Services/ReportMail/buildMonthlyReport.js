import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { ServerError } from "../../Api/ServerError";
import { getProfitAndLoss } from "../../Database/Queries/profitAndLoss";
import { getMonthRange } from "../../Domain/reportMailPlan";
import { streamReport } from "../Reports/streamReport";

export const countSalesWithoutCost = async (database, month) =>
    (await getProfitAndLoss(database, getMonthRange(month))).missingCostCount;

/** Returns the report's text. Past `maxBytes` it rejects as the server would, without an upload. */
export const buildMonthlyReport = async (database, { month, format, maxBytes }) => {
    const chunks = [];
    let byteCount = 0;
    await streamReport(database, { format, range: getMonthRange(month) }, chunk => {
        byteCount += utf8fromStringLoose(chunk).length;
        if (byteCount > maxBytes) {
            throw new ServerError("report_too_large", `The report exceeds ${maxBytes} bytes`);
        }
        chunks.push(chunk);
    });
    return chunks.join("");
};
