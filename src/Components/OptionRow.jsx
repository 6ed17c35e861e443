import { StyleSheet } from "react-native";
import { FigureText } from "./FigureText";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

/** One choice of a picker. `option` is `{label, description?, detail?, icon?, tone?}`. */
export const OptionRow = ({ option, isSelected, onPress }) => (
    <ListRow
        role="radio"
        aria-checked={isSelected}
        icon={option.icon}
        tone={option.tone}
        title={option.label}
        titleTone={isSelected ? "primary" : "text"}
        titleLineCount={2}
        subtitle={option.description}
        aria-label={[option.label, option.description, option.detail].filter(Boolean).join(", ")}
        right={
            <>
                {Boolean(option.detail) && (
                    <FigureText variant="body" tone="secondary" align="right" style={styles.detail}>
                        {option.detail}
                    </FigureText>
                )}
                {isSelected && <Icon name="check" tone="primary" />}
            </>
        }
        hasChevron={false}
        onPress={onPress}
    />
);

const styles = StyleSheet.create({
    detail: { maxWidth: "38%" },
});
