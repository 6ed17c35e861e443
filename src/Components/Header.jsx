import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { readableColumn, sizes, spacing } from "../Config/theme";
import { AppText } from "./AppText";
import { GradientBackground } from "./GradientBackground";
import { IconButton } from "./IconButton";

const ICON_INSET = 11;

/**
 * The gradient header. `onBack` adds the back button. `actions` holds `IconButton` props
 * (`{icon, label, onPress}`); falsy entries are skipped.
 * `children` go below the title. `overlapHeight` extends the gradient behind an overlapping card.
 */
export const Header = ({
    title,
    onBack,
    backIcon = "arrow-left",
    actions = [],
    overlapHeight = 0,
    children,
}) => {
    const insets = useSafeAreaInsets();
    const padding = {
        paddingTop: Math.max(insets.top, spacing.sm),
        paddingBottom: spacing.sm + overlapHeight,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };
    return (
        <View style={padding}>
            <GradientBackground />
            <View style={styles.content}>
                <View style={styles.titleRow}>
                    {onBack && (
                        <IconButton
                            icon={backIcon}
                            label="Back"
                            tone="onHeader"
                            onPress={onBack}
                            style={styles.backButton}
                        />
                    )}
                    <AppText
                        role="heading"
                        variant="title"
                        tone="onHeader"
                        numberOfLines={2}

                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    <View style={styles.actions}>
                        {actions.filter(Boolean).map(action => (
                            <IconButton key={action.label} tone="onHeader" {...action} />
                        ))}
                    </View>
                </View>
                {children}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    content: { ...readableColumn, paddingHorizontal: spacing.lg },
    titleRow: {
        flexDirection: "row",
        alignItems: "center",
        minHeight: sizes.touchTarget,
        marginHorizontal: -ICON_INSET,
        paddingLeft: ICON_INSET,
    },
    backButton: { marginLeft: -ICON_INSET },
    title: { flex: 1 },
    actions: { flexDirection: "row", justifyContent: "flex-end", minWidth: ICON_INSET },
});
