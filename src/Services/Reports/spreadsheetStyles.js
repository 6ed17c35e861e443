import { lightColors } from "../../Config/theme";
import { escapeMarkup } from "../../Domain/markupEscaping";
import { roundMoney } from "../../Domain/Money/money";

const TIME_FORMATS = { "12h": "h:mm AM/PM", "24h": "hh:mm" };

const renderStyle = (id, content) => `<Style ss:ID="${id}">${content}</Style>`;

const renderNumberFormat = format => `<NumberFormat ss:Format="${escapeMarkup(format)}"/>`;

const renderHeaderStyle = (id, alignment) =>
    renderStyle(
        id,
        `<Alignment ss:Horizontal="${alignment}"/>` +
            `<Font ss:Bold="1" ss:Color="${lightColors.onHeader}"/>` +
            `<Interior ss:Color="${lightColors.headerStart}" ss:Pattern="Solid"/>`,
    );

/** Returns the `Styles` element, with the seller's currency and date formats. */
export const renderSpreadsheetStyles = ({ currencySymbol, decimals, dateFormat, timeFormat }) => {
    // A number format has no way to escape a quote inside a literal.
    const positive = `"${currencySymbol.replaceAll('"', "")}"#,##${roundMoney(0, decimals)}`;
    const moneyFormat = renderNumberFormat(`${positive};[Red]\\-${positive}`);
    const dateTimeFormat = `${dateFormat.toLowerCase()} ${TIME_FORMATS[timeFormat]}`;
    const totalStyle =
        '<Borders><Border ss:Position="Top" ss:LineStyle="Continuous" ss:Weight="1"/></Borders>' +
        '<Font ss:Bold="1"/>';
    return [
        "<Styles>",
        renderHeaderStyle("textHeader", "Left"),
        renderHeaderStyle("numberHeader", "Right"),
        renderStyle(
            "date",
            `<Alignment ss:Horizontal="Left"/>${renderNumberFormat(dateTimeFormat)}`,
        ),
        renderStyle("money", moneyFormat),
        renderStyle("total", totalStyle),
        renderStyle("totalMoney", totalStyle + moneyFormat),
        "</Styles>",
    ].join("\n");
};
