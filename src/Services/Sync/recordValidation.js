import { MAX_CURRENCY_DECIMALS, MAX_QUANTITY, MAX_RECORD_MONEY } from "../../Config/limits";
import { DATE_FORMATS, TIME_PATTERNS } from "../../Domain/Dates/dateFormats";
import { RECORD_TYPE_LABELS } from "../../Domain/records";

// What a pulled record must satisfy for the database, the totals and the screens to handle it.
// The rules admit everything that the app writes, and are cheap enough for 100,000 records.

const INSTANT_PATTERN =
    /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** An edit is dated 1 ms after the version before it, which must still be a four-digit year. */
const MAX_UPDATED_AT = "9999";

const isText = value => typeof value === "string" && !value.includes("\0");
const isIdentifier = value => isText(value) && value !== "";
const isBoolean = value => typeof value === "boolean";
const isInstant = value => typeof value === "string" && INSTANT_PATTERN.test(value);

const allowNull = isValid => value => value === null || isValid(value);
const allowValues = values => value => values.includes(value);
const allowIntegers = (min, max) => value =>
    Number.isInteger(value) && value >= min && value <= max;
const allowDecimals = (pattern, max) => value =>
    typeof value === "string" && pattern.test(value) && Math.abs(Number(value)) <= max;

const isOptionalText = allowNull(isText);
const isUnitMoney = allowDecimals(/^\d+(\.\d{1,2})?$/, MAX_RECORD_MONEY);
// Imported fees can be negative, and have 5 decimals when the quantity is fractional.
const isMoney = allowDecimals(/^-?\d+(\.\d{1,5})?$/, MAX_RECORD_MONEY);
const isQuantity = allowDecimals(/^\d+(\.\d{1,3})?$/, MAX_QUANTITY);

export const FIELD_RULES_BY_TABLE = {
    sales: {
        recordType: allowValues(Object.keys(RECORD_TYPE_LABELS)),
        soldAt: isInstant,
        itemId: isOptionalText,
        itemName: isText,
        quantity: isQuantity,
        unitPrice: isUnitMoney,
        unitCost: isUnitMoney,
        fees: isMoney,
        shipping: isMoney,
        customer: isOptionalText,
        channel: isOptionalText,
        note: isOptionalText,
        orderId: isOptionalText,
        sourceRowKeys: isOptionalText,
        isCostMissing: isBoolean,
        createdAt: isInstant,
    },
    items: {
        name: isText,
        sku: isOptionalText,
        defaultPrice: allowNull(isMoney),
        defaultCost: allowNull(isMoney),
        archived: isBoolean,
        mergedIntoId: isOptionalText,
    },
    channels: { name: isText, feePercent: isQuantity, feeFixed: isMoney },
    settings: {
        currencyCode: isText,
        currencySymbol: isText,
        decimals: allowIntegers(0, MAX_CURRENCY_DECIMALS),
        weekStart: allowIntegers(1, 7),
        dateFormat: allowValues(DATE_FORMATS),
        timeFormat: allowValues(Object.keys(TIME_PATTERNS)),
        defaultEmail: isOptionalText,
        defaultQuantity: isQuantity,
        defaultChannel: isOptionalText,
        defaultItemId: isOptionalText,
        isMonthlyReportEnabled: isBoolean,
        monthlyReportDay: allowIntegers(1, 31),
        monthlyReportFormat: allowValues(["csv", "html", "xml"]),
    },
};

const hasValidVersion = ({ id, updatedAt, deviceId, deleted }) =>
    isIdentifier(id) &&
    isIdentifier(deviceId) &&
    isBoolean(deleted) &&
    isInstant(updatedAt) &&
    updatedAt < MAX_UPDATED_AT;

/** Rounded down, so that floating-point error cannot refuse a total that is exactly the limit. */
const hasTotalsWithinLimit = sale =>
    [sale.unitPrice, sale.unitCost].every(
        unitValue => Math.floor(Math.abs(sale.quantity * unitValue)) <= MAX_RECORD_MONEY,
    );

export const isValidRecord = (table, record) => {
    const rules = FIELD_RULES_BY_TABLE[table.name];
    return (
        hasValidVersion(record) &&
        table.fields.every(field => rules[field](record[field])) &&
        (table.name !== "sales" || hasTotalsWithinLimit(record))
    );
};
