import { SourceRow } from "../SourceRow";
import { formatCents } from "../values/cents";

const MAX_SAMPLED_ROW_COUNT = 200;

const CHOICES_BY_VALUE_TYPE = { date: "dateOrder", money: "decimalMark" };

/**
 * Returns an example of `role` as the import would read it, from the first sale that has one:
 * `{text}`, with `time` for a valid date or `amount` for valid money. Null when none has a value.
 */
export const readSampleValue = (table, mapping, { role, valueType }) => {
    const rows = table.rows
        .slice(0, MAX_SAMPLED_ROW_COUNT)
        .map((cells, index) => new SourceRow(table, mapping, index))
        .filter(row => row.getText(role) !== "");
    const isSale = row => {
        const price = row.getText("price");
        return (
            /[1-9]/.test(price) &&
            !price.includes("-") &&
            /order|sale|payment|bestellung|^$/i.test(row.getText("type"))
        );
    };
    const row = rows.find(isSale) ?? rows[0];
    if (!row) {
        return null;
    }
    const hasOpenQuestion = mapping.questions.some(
        ({ choiceName, answer }) =>
            answer === null && choiceName === CHOICES_BY_VALUE_TYPE[valueType],
    );
    const time = valueType === "date" ? row.getDate()?.time : undefined;
    const amount = valueType === "money" ? formatCents(Math.abs(row.getCents(role))) : undefined;
    const text = row.getText(role).split("\n")[0];
    return row.failure || hasOpenQuestion ? { text } : { text, time, amount };
};
