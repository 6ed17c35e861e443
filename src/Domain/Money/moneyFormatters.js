import { groupDigits } from "../text";
import { roundMoney } from "./money";

const MINUS_SIGN = "−";
const NO_BREAK_SPACE = "\u00a0";

const groupNumber = text => {
    const markIndex = text.indexOf(".");
    const wholeLength = markIndex === -1 ? text.length : markIndex;
    return wholeLength <= 3
        ? text
        : groupDigits(text.slice(0, wholeLength)) + text.slice(wholeLength);
};

/** Formats by hand, since `Intl` output differs between phones. */
export const createMoneyFormatters = ({ currencySymbol, decimals }) => {
    const prefix = /\p{L}$/u.test(currencySymbol)
        ? currencySymbol + NO_BREAK_SPACE
        : currencySymbol;

    /** Returns 1, 0 or −1 for `value` as it is displayed, so −0.004 is neutral. */
    const getMoneySign = value => Math.sign(Number(roundMoney(value, decimals)));

    const formatMoney = value => {
        const rounded = roundMoney(value, decimals);
        return rounded.startsWith("-")
            ? MINUS_SIGN + prefix + groupNumber(rounded.slice(1))
            : prefix + groupNumber(rounded);
    };

    const formatSignedMoney = value => (getMoneySign(value) > 0 ? "+" : "") + formatMoney(value);

    /** Returns a channel's fee preset as "9.5% + $0.45". */
    const formatFeePreset = ({ feePercent, feeFixed }) =>
        [Number(feePercent) > 0 && `${feePercent}%`, Number(feeFixed) > 0 && formatMoney(feeFixed)]
            .filter(Boolean)
            .join(" + ") || "No fees";

    return {
        getMoneySign,
        formatMoney,
        formatSignedMoney,
        formatFeePreset,
        formatQuantity: groupNumber,
    };
};
