import { StyleSheet, View } from "react-native";
import { highlightInset, spacing } from "../Config/theme";
import { useIsNarrow } from "../Hooks/useIsNarrow";
import { useIsLargeText } from "../Hooks/useSystemText";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Tile } from "./Tile";
import { Touchable } from "./Touchable";

/**
 * A row of a `ListCard`: an `icon` tile in `tone` (or any `left` node), `title`, `subtitle`, `value`
 * and a `right` node. With `onPress` the whole row is a button, with a chevron unless it has `right`.
 * `isRightBelow` puts `right` under the texts.
 */
export const ListRow = ({
    icon,
    tone,
    left,
    title,
    titleTone,
    titleLineCount,
    subtitle,
    subtitleTone = "secondary",
    value,
    right,
    isRightBelow = false,
    onPress,
    hasChevron = Boolean(onPress) && !right,
    style,
    ...containerProps
}) => {
    const isStacked = useIsNarrow();
    const isLargeText = useIsLargeText();
    const content = (
        <>
            {icon ? !isLargeText && <Tile icon={icon} tone={tone} /> : left}
            <View style={styles.texts}>
                <AppText variant="row" tone={titleTone} numberOfLines={titleLineCount}>
                    {title}
                </AppText>
                {Boolean(subtitle) && (
                    <AppText variant="caption" tone={subtitleTone}>
                        {subtitle}
                    </AppText>
                )}
                {Boolean(value) && isStacked && <AppText tone="secondary">{value}</AppText>}
                {isRightBelow && right}
            </View>
            {Boolean(value) && !isStacked && (
                <AppText tone="secondary" align="right" numberOfLines={2} style={styles.value}>
                    {value}
                </AppText>
            )}
            {!isRightBelow && right}
            {hasChevron && <Icon name="chevron-right" tone="secondary" size={18} />}
        </>
    );

    return onPress ? (
        <Touchable
            aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
            hasHighlight
            onPress={onPress}
            style={[styles.row, highlightInset, style]}
            {...containerProps}
        >
            {content}
        </Touchable>
    ) : (
        <View style={[styles.row, style]} {...containerProps}>
            {content}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: 52,
        paddingVertical: 10,
    },
    texts: { flex: 1 },
    value: { maxWidth: "42%" },
});
