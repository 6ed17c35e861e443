import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { readableColumn, spacing } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { Footer } from "./Footer";
import { FormScrollView } from "./FormScrollView";
import { KeyboardAvoider } from "./KeyboardAvoider";

/**
 * The frame of every screen and tablet pane: a `header`, a body of readable width, and a `footer`
 * above the keyboard and the home bar. The body scrolls, with padding and a gap between children.
 * With `isScrollable={false}` it is a bare flex container, for a virtualized list.
 */
export const Screen = ({ header, footer, isScrollable = true, contentStyle, children }) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const bottomInset = footer ? 0 : insets.bottom;
    return (
        <KeyboardAvoider style={{ backgroundColor: colors.background }}>
            {header}
            <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
                {isScrollable ? (
                    <FormScrollView
                        contentContainerStyle={[
                            styles.scrollContent,
                            { paddingBottom: bottomInset + spacing.lg },
                            contentStyle,
                        ]}
                    >
                        {children}
                    </FormScrollView>
                ) : (
                    <View
                        style={[styles.fixedContent, { paddingBottom: bottomInset }, contentStyle]}
                    >
                        {children}
                    </View>
                )}
            </View>
            {footer && <Footer>{footer}</Footer>}
        </KeyboardAvoider>
    );
};

const styles = StyleSheet.create({
    body: { flex: 1 },
    scrollContent: { ...readableColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    fixedContent: { ...readableColumn, flex: 1 },
});
