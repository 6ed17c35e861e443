import { ScrollView, StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../Config/theme";
import { useFontScale } from "../Hooks/useSystemText";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const PILL_HEIGHT = 32;
/** Keeps a marketplace's long item title from hiding the chips after it. */
const MAX_LABEL_WIDTH = 200;
const TARGET_INSET = (sizes.touchTarget - PILL_HEIGHT) / 2;

/**
 * A pill with a 44-point target. `isDropdown` adds a chevron. With `onRemove` in place of `onPress`
 * it shows a cross and is named "Remove <label>".
 */
export const Chip = ({
    label,
    icon,
    onPress,
    onRemove,
    isSelected = Boolean(onRemove),
    isDropdown = false,
    style,
    ...touchableProps
}) => {
    const { colors } = useTheme();
    const fontScale = useFontScale();
    const tone = isSelected ? "primary" : "text";
    const pillColors = isSelected
        ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
        : { backgroundColor: colors.card, borderColor: colors.divider };
    return (
        <Touchable
            aria-label={onRemove ? `Remove ${label}` : label}
            onPress={onRemove ?? onPress}
            style={[styles.target, style]}
            {...touchableProps}
        >
            <View style={[styles.pill, pillColors]}>
                {icon && <Icon name={icon} tone={tone} size={14} />}
                <AppText
                    variant="label"
                    tone={tone}
                    numberOfLines={1}
                    style={[styles.label, { maxWidth: MAX_LABEL_WIDTH * fontScale }]}
                >
                    {label}
                </AppText>
                {isDropdown && <Icon name="chevron-down" tone={tone} size={14} />}
                {onRemove && <Icon name="x" tone={tone} size={14} />}
            </View>
        </Touchable>
    );
};

/**
 * Chips that wrap, or scroll sideways with `isScrollable`. `options` (`{value, label, icon?}`) become
 * radio chips bound to `value` and `onChange`; `children` follow them. `label` shows above.
 */
export const ChipGroup = ({
    label,
    options = [],
    value,
    onChange,
    isScrollable,
    style,
    children,
}) => {
    const chips = (
        <View
            role={options.length > 0 ? "radiogroup" : undefined}
            aria-label={label}
            style={[styles.chips, !isScrollable && styles.wrapping]}
        >
            {options.map(option => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    icon={option.icon}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
            {children}
        </View>
    );
    return (
        <View style={[styles.group, !label && styles.unlabeledGroup, style]}>
            {label && (
                <AppText variant="label" tone="secondary">
                    {label}
                </AppText>
            )}
            {isScrollable ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    style={styles.scroller}
                    contentContainerStyle={styles.scrollerContent}
                >
                    {chips}
                </ScrollView>
            ) : (
                chips
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    target: {
        flexShrink: 1,
        maxWidth: "100%",
        minWidth: sizes.touchTarget,
        paddingVertical: TARGET_INSET,
    },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        minHeight: PILL_HEIGHT,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderWidth: 1,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
    group: { marginBottom: -TARGET_INSET },
    unlabeledGroup: { marginTop: -TARGET_INSET },
    chips: { flexDirection: "row", columnGap: spacing.sm },
    // Scrolling chips run to the edge of the screen or sheet, past its padding.
    scroller: { marginHorizontal: -spacing.lg },
    scrollerContent: { paddingHorizontal: spacing.lg },
    wrapping: { flexWrap: "wrap" },
});
