import { useFormatters } from "../Hooks/useFormatters";
import { FigureText } from "./FigureText";

const UNKNOWN_FIGURE = "–";

const TONES_BY_SIGN = { 1: "profit", 0: "secondary", "-1": "loss" };

/**
 * A `FigureText` of the decimal string `amount` in the seller's currency. `isSigned` adds "+" to a
 * gain. `isColored` (default: `isSigned`) colors it as profit, loss or neutral. An undefined `amount`
 * shows a dash.
 */
export const MoneyText = ({ amount, isSigned = false, isColored = isSigned, ...figureProps }) => {
    const { formatMoney, formatSignedMoney, getMoneySign } = useFormatters();
    if (amount === undefined) {
        return (
            <FigureText tone="secondary" {...figureProps}>
                {UNKNOWN_FIGURE}
            </FigureText>
        );
    }
    return (
        <FigureText
            tone={isColored ? TONES_BY_SIGN[getMoneySign(amount)] : "text"}
            {...figureProps}
        >
            {isSigned ? formatSignedMoney(amount) : formatMoney(amount)}
        </FigureText>
    );
};
