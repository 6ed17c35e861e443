import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { radius, shadows, spacing } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { Divider } from "./Divider";

/** A rounded, padded surface. */
export const Card = ({ style, ...viewProps }) => {
    const { colors } = useTheme();
    return <View style={[styles.card, { backgroundColor: colors.card }, style]} {...viewProps} />;
};

/** A `Card` of rows, with a divider between its children. */
export const ListCard = ({ style, children, ...viewProps }) => (
    <Card style={[styles.list, style]} {...viewProps}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
            </Fragment>
        ))}
    </Card>
);

/** One row's slice of a `ListCard`, for virtualized lists. */
export const CardSegment = ({ isFirst, isLast, isHighlighted = false, children }) => {
    const { colors } = useTheme();
    return (
        <View
            style={[
                styles.segment,
                isFirst && styles.firstSegment,
                isLast && styles.lastSegment,
                { backgroundColor: isHighlighted ? colors.primaryTint : colors.card },
            ]}
        >
            {!isFirst && <Divider />}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radius.card, boxShadow: shadows.card },
    list: { paddingVertical: spacing.xs },
    segment: { paddingHorizontal: spacing.lg },
    firstSegment: {
        paddingTop: spacing.xs,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    lastSegment: {
        paddingBottom: spacing.xs,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
});
