import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { ButtonRow } from "../../Components/ButtonRow";
import { spacing } from "../../Config/theme";
import { useFontScale } from "../../Hooks/useSystemText";

const MIN_BUTTON_WIDTH = 120;

/** A ready target's Backup now and Restore, and the directory or account that they use. */
export const TargetButtons = ({ targetId, status, actions }) => {
    const navigation = useNavigation();
    const fontScale = useFontScale();
    const { name } = status.destination;
    const isBackingUp = status.isRunning || actions.runningAction === "backUp";
    const equalWidth = { flexBasis: MIN_BUTTON_WIDTH * fontScale };

    return (
        <View style={styles.container}>
            <ButtonRow>
                <Button
                    label={isBackingUp ? "Backing up…" : "Backup now"}
                    isCompact
                    isLoading={isBackingUp}
                    onPress={actions.backUp}
                    style={equalWidth}
                />
                <Button
                    label="Restore"
                    variant="tinted"
                    isCompact
                    onPress={() => navigation.navigate("RestoreList", { targetId })}
                    style={equalWidth}
                />
            </ButtonRow>
            <AppText variant="caption" tone="secondary" align="center">
                {targetId === "local" ? `Saves to the folder “${name}”` : `Signed in as ${name}`}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
