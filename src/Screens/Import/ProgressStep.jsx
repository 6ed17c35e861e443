import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Card } from "../../Components/Card";
import { ProgressBar } from "../../Components/ProgressBar";
import { Screen } from "../../Components/Screen";
import { Tile } from "../../Components/Tile";
import { spacing } from "../../Config/theme";
import { formatCount } from "../../Domain/text";

export const ProgressStep = ({ flow: { task, table }, header }) => {
    const { name, fraction } = task.current;
    const title =
        name === "read"
            ? "Reading your file"
            : `Importing ${formatCount(table.rows.length, "row")}`;
    return (
        <Screen
            header={header}
            footer={<Button label="Cancel" variant="tinted" onPress={task.cancel} />}
        >
            <Card style={styles.card}>
                <Tile icon={name === "read" ? "file-text" : "download"} size={64} isRound />
                <AppText role="heading" variant="heading" align="center">
                    {title}
                </AppText>
                <ProgressBar label={title} fraction={fraction} style={styles.progressBar} />
                <AppText tone="secondary" align="center">
                    Nothing changes until it finishes. Keep Marginbook open.
                </AppText>
            </Card>
        </Screen>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: "center", gap: spacing.lg, padding: spacing.xl },
    progressBar: { alignSelf: "stretch" },
});
