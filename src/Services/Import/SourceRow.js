import { MAX_QUANTITY } from "../../Config/limits";
import { memoize } from "../../Domain/memoize";
import { parseDecimal } from "../../Domain/Money/numberParsing";
import { normalizeName, readCellText, readFirstText } from "./reading/cellText";
import { FAILURE_REASONS } from "./reasons";
import { MAX_CENTS, ONE_UNIT, toCents, toThousandths } from "./values/cents";
import { findCurrencyMark } from "./values/currencyMarks";

const NO_COLUMNS = [];

/** Accounting formats write zero as a dash beside the currency symbol. */
const ACCOUNTING_ZERO_PATTERN = /^[$£€]?\s*-\s*[$£€]?$/;

// The same types and amounts recur in most rows of a file.
const normalizeKeyword = memoize(normalizeName);
const DECIMAL_PARSERS = {
    ".": memoize(text => parseDecimal(text, ".")),
    ",": memoize(text => parseDecimal(text, ",")),
};

/** Returns the currency mark of a row: its currency cell, else the symbol on its price. */
export const readCurrencyMark = (cells, columnMap) =>
    findCurrencyMark(readFirstText(cells, columnMap.currency).toUpperCase()) ||
    findCurrencyMark(
        readFirstText(cells, columnMap.price) || readFirstText(cells, columnMap.lineTotal),
    );

/**
 * One data row, read by role through a mapping. A getter that meets a bad value records the row's
 * first `failure` and returns a neutral value, so that a layout needs no error handling.
 */
export class SourceRow {
    constructor(table, mapping, index) {
        this.headers = table.headers;
        this.cells = table.rows[index];
        this.mapping = mapping;
        this.index = index;
        this.failure = null;
    }

    getColumns(role) {
        return this.mapping.columnMap[role] ?? NO_COLUMNS;
    }

    failCell(reason, columnIndex) {
        this.failure ??= {
            reason,
            column: this.headers[columnIndex] ?? null,
            value: readCellText(this.cells[columnIndex]),
        };
    }

    fail(reason, role) {
        const columns = this.getColumns(role);
        this.failCell(reason, columns.find(index => readCellText(this.cells[index])) ?? columns[0]);
    }

    /** Fails a row with more cells than the header: an unquoted separator has shifted them. */
    validateCellCount() {
        for (let index = this.headers.length; index < this.cells.length; index++) {
            if (readCellText(this.cells[index]) !== "") {
                this.failCell(FAILURE_REASONS.excessCells, index);
            }
        }
    }

    /** Returns the first non-empty cell of `role`, or "". */
    getText(role) {
        return readFirstText(this.cells, this.getColumns(role));
    }

    /** Returns a type or status in the form of `normalizeName`. */
    getKeyword(role) {
        return normalizeKeyword(this.getText(role));
    }

    getTitle() {
        return this.getText("item").replace(/\s*\n\s*/g, " ");
    }

    readDecimal(columnIndex) {
        const text = readCellText(this.cells[columnIndex]);
        const mark = this.mapping.decimalMarksByColumn[columnIndex] ?? this.mapping.decimalMark;
        const decimal = text === "" ? null : DECIMAL_PARSERS[mark](text);
        if (decimal === null && text !== "" && !ACCOUNTING_ZERO_PATTERN.test(text)) {
            this.failCell(FAILURE_REASONS.invalidNumber, columnIndex);
        }
        return decimal;
    }

    /** Returns the first cell of `role` as a plain decimal string, or null when it is empty. */
    getDecimal(role) {
        const columns = this.getColumns(role);
        return columns.length === 0 ? null : this.readDecimal(columns[0]);
    }

    /** Returns the sum of the cells of `role` in cents, or null when all of them are empty. */
    getOptionalCents(role) {
        const columns = this.getColumns(role);
        let sum = null;
        for (let index = 0; index < columns.length; index++) {
            const decimal = this.readDecimal(columns[index]);
            const cents = decimal === null ? null : toCents(decimal);
            if (Math.abs(cents) > MAX_CENTS) {
                this.failCell(FAILURE_REASONS.excessAmount, columns[index]);
            } else if (cents !== null) {
                sum += cents;
            }
        }
        return sum;
    }

    getCents(role) {
        return this.getOptionalCents(role) ?? 0;
    }

    /** Like `getCents`, but an empty cell fails the row. */
    getPrice(role = "price") {
        const cents = this.getOptionalCents(role);
        if (cents === null) {
            this.fail(FAILURE_REASONS.missingPrice, role);
        }
        return cents ?? 0;
    }

    /** Returns a cost in cents, or null when the file gives none. */
    getCost(role = "unitCost") {
        const cents = this.getOptionalCents(role);
        if (cents < 0) {
            this.fail(FAILURE_REASONS.negativeCost, role);
        }
        return cents;
    }

    /** Returns the quantity in thousandths; an empty cell is one unit. */
    getQuantity() {
        const decimal = this.getDecimal("quantity");
        const quantity = decimal === null ? ONE_UNIT : toThousandths(decimal);
        if (quantity > 0 && quantity <= MAX_QUANTITY * ONE_UNIT) {
            return quantity;
        }
        const { invalidQuantity, excessAmount } = FAILURE_REASONS;
        this.fail(quantity > 0 ? excessAmount : invalidQuantity, "quantity");
        return ONE_UNIT;
    }

    /** Returns the `parseDate` result of the date, time and zone cells, or null. */
    getDate() {
        const { parseFileDate, layout } = this.mapping;
        const dateText = this.getText("date");
        const timeText = dateText.includes(":") ? "" : this.getText("time");
        const text = timeText ? `${dateText} ${timeText}` : dateText;
        const zoneText = text.includes(":") && (this.getText("timeZone") || layout.timeZone);
        const date = parseFileDate(zoneText ? `${text} ${zoneText}` : text);
        if (date === null) {
            const isTimeInvalid = timeText !== "" && parseFileDate(dateText) !== null;
            this.fail(FAILURE_REASONS.invalidDate, isTimeInvalid ? "time" : "date");
        }
        return date;
    }

    getCurrencyMark() {
        return readCurrencyMark(this.cells, this.mapping.columnMap);
    }

    failCurrency(currencyRole = "currency") {
        const role = [currencyRole, "price"].find(name => this.getText(name)) ?? "lineTotal";
        this.fail(FAILURE_REASONS.differentCurrency, role);
    }

    /** Returns the order id. One that a spreadsheet rounded to 1.2345E+11 identifies nothing. */
    getOrderId() {
        const text = this.getText("orderId");
        return text === "" || /^\d([.,]\d+)?E\+\d+$/i.test(text) ? null : text;
    }
}
