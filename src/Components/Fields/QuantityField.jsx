import { StyleSheet } from "react-native";
import { radius } from "../../Config/theme";
import { Decimal } from "../../Domain/Money/money";
import { parseTypedDecimal } from "../../Domain/Money/numberParsing";
import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

/** A decimal `TextField` between buttons that step it by 1. Stepping never reaches 0. */
export const QuantityField = ({ label = "Quantity", value, onChange, ...fieldProps }) => {
    const quantity = new Decimal(parseTypedDecimal(value) ?? 0);
    const renderStepButton = (icon, verb, step) => (
        <IconButton
            icon={icon}
            label={`${verb} by one`}
            tone="primary"
            size={18}
            isDisabled={quantity.plus(step).lte(0)}
            onPress={() => onChange(quantity.plus(step).toFixed())}
            hitSlop={{ left: 4, right: 4 }}
            style={styles.stepButton}
        />
    );
    return (
        <TextField
            label={label}
            value={value}
            onChange={onChange}
            inputMode="decimal"
            autoCorrect={false}
            selectTextOnFocus
            left={renderStepButton("minus", "Decrease", -1)}
            right={renderStepButton("plus", "Increase", 1)}
            inputStyle={styles.input}
            {...fieldProps}
        />
    );
};

const styles = StyleSheet.create({
    stepButton: { width: 36, borderRadius: radius.field },
    input: { textAlign: "center" },
});
