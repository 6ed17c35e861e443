import { fromScaledInteger } from "../../Domain/Money/money";
import { sumAsText } from "../sqlFragments";
import { buildSalesCondition, selectSalesSource } from "./salesFilter";
import { TOTALS_COLUMNS, toTotals } from "./salesTotals";

// A report reads a temporary copy of its records. It is therefore one snapshot, and holds the
// database only while the copy is made, not while the file is written.

/** One JSON text crosses the driver faster than a value for each cell. */
const ROW_AS_JSON = `json_array(soldAt, recordType, itemName, quantity, unitPrice,
    iif(isCostMissing, NULL, unitCost), fees, shipping, customer, channel, orderId, note,
    amountScaled, profitScaled)`;

/** Names the values of ROW_AS_JSON. */
const toReportRow = values => ({
    soldAt: values[0],
    recordType: values[1],
    itemName: values[2],
    quantity: values[3],
    unitPrice: values[4],
    unitCost: values[5],
    fees: values[6],
    shipping: values[7],
    customer: values[8],
    channel: values[9],
    orderId: values[10],
    note: values[11],
    amount: fromScaledInteger(values[12]),
    profit: fromScaledInteger(values[13]),
});

let lastTableNumber = 0;

/** Copies the records of `filter`, oldest first, and returns the name of the temporary table. */
export const copyReportRows = async (transaction, filter) => {
    lastTableNumber += 1;
    const tableName = `temp.reportRows${lastTableNumber}`;
    const { where, parameters } = buildSalesCondition(filter);
    await transaction.query(
        `CREATE TABLE ${tableName} AS
         SELECT ${ROW_AS_JSON} AS json
         FROM ${selectSalesSource(filter)} WHERE ${where} ORDER BY soldAt, rowid`,
        parameters,
    );
    return tableName;
};

/** Returns the members of `toTotals` plus the sums of the `fees` and `shipping` columns. */
export const getReportTotals = async (executor, filter) => {
    const { where, parameters } = buildSalesCondition(filter);
    const [row] = await executor.query(
        `SELECT ${TOTALS_COLUMNS}, ${sumAsText("feesScaled")} AS fees,
            ${sumAsText("shippingScaled")} AS shipping
         FROM ${selectSalesSource(filter)} WHERE ${where}`,
        parameters,
    );
    return {
        ...toTotals(row),
        fees: fromScaledInteger(row.fees),
        shipping: fromScaledInteger(row.shipping),
    };
};

/** Returns up to `limit` rows from `offset`. `unitCost` is null where the cost is missing. */
export const listReportRows = async (executor, tableName, { offset, limit }) => {
    const [{ rowsJson }] = await executor.query(
        `SELECT concat('[', group_concat(json), ']') AS rowsJson
         FROM (SELECT json FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
        [offset, limit],
    );
    return JSON.parse(rowsJson).map(toReportRow);
};

export const dropReportRows = (executor, tableName) => executor.query(`DROP TABLE ${tableName}`);
