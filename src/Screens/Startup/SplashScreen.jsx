import { StyleSheet, View } from "react-native";
import { BrandMark } from "../../Components/BrandMark";
import { GradientBackground } from "../../Components/GradientBackground";

/** Continues the native launch screen while the database opens. */
export const SplashScreen = () => (
    <View style={styles.screen}>
        <GradientBackground />
        <BrandMark />
    </View>
);

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: "center", justifyContent: "center" },
});
