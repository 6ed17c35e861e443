import { useSettings } from "../../Hooks/useSettings";
import { TextField } from "./TextField";

/** A `TextField` with the currency symbol and the decimal keypad. `value` is the text as typed. */
export const MoneyField = props => {
    const { currencySymbol, decimals } = useSettings();
    return (
        <TextField
            prefix={currencySymbol}
            placeholder={decimals === 0 ? "0" : "0.00"}
            inputMode="decimal"
            autoCorrect={false}
            selectTextOnFocus
            {...props}
        />
    );
};
