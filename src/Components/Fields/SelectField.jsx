import { StyleSheet } from "react-native";
import { spacing } from "../../Config/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { FieldBox, FieldFrame } from "./FieldFrame";

/** A field that shows the text `value` and opens a picker. Its name is "<label>, <value>". */
export const SelectField = ({
    ref,
    label,
    value,
    placeholder = "Choose",
    icon = "chevron-down",
    onPress,
    isDisabled,
    error,
    warning,
    hint,
    style,
}) => (
    <FieldFrame {...{ label, error, warning, hint, style }}>
        <Touchable
            ref={ref}
            aria-label={`${label}, ${value || placeholder}`}
            isDisabled={isDisabled}
            onPress={onPress}
        >
            <FieldBox hasError={Boolean(error)} style={styles.box}>
                <AppText
                    variant="input"
                    tone={value ? "text" : "secondary"}
                    numberOfLines={2}
                    style={styles.value}
                >
                    {value || placeholder}
                </AppText>
                <Icon name={icon} tone="secondary" size={18} />
            </FieldBox>
        </Touchable>
    </FieldFrame>
);

const styles = StyleSheet.create({
    box: { gap: spacing.xs, paddingVertical: spacing.xs },
    value: { flex: 1 },
});
