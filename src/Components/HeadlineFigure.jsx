import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import { useFormatters } from "../Hooks/useFormatters";
import { AppText } from "./AppText";
import { FigureText } from "./FigureText";

/** A large `amount` over a `caption`, for the header gradient. It is blank without an amount. */
export const HeadlineFigure = ({ amount, caption }) => {
    const { formatMoney } = useFormatters();
    return (
        <View accessible style={styles.figure}>
            <FigureText variant="headline" tone="onHeader" align="center" maxFontScale={1.3}>
                {amount === undefined ? "\u00a0" : formatMoney(amount)}
            </FigureText>
            <AppText variant="caption" tone="onHeader" align="center" maxFontSizeMultiplier={1.5}>
                {caption}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    figure: { paddingBottom: spacing.md },
});
