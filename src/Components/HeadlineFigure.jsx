import { StyleSheet, View } from "react-native";
import { LARGE_FONT_SCALE, spacing } from "../Config/theme";
import { AppText } from "./AppText";
import { MoneyText } from "./MoneyText";

/** A large `amount` over a `caption`, for the header gradient. */
export const HeadlineFigure = ({ amount, caption }) => (
    <View accessible style={styles.figure}>
        <MoneyText
            amount={amount}
            variant="headline"
            tone="onHeader"
            align="center"
            maxFontScale={1.3}
        />
        <AppText
            variant="caption"
            tone="onHeader"
            align="center"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
            {caption}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    figure: { paddingBottom: spacing.md },
});
