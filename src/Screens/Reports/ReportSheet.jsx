import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Sheet } from "../../Components/Overlays/Sheet";
import { ProgressBar } from "../../Components/ProgressBar";
import { spacing } from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errors";
import { ReadyReport } from "./ReadyReport";

const TITLES = { pending: "Creating report", success: "Report ready", error: "No report was made" };

/** Follows the `reportFile` of `useReportFile` from progress to sharing. Closing it cancels. */
export const ReportSheet = ({ reportFile, format, onRetry }) => {
    const { status, progress, report, error, dismiss } = reportFile;
    return (
        <Sheet title={TITLES[status]} onClose={dismiss}>
            {status === "pending" && (
                <>
                    <ProgressBar
                        fraction={progress}
                        label="Report progress"
                        style={styles.progress}
                    />
                    <AppText tone="secondary" style={styles.percent}>
                        {Math.floor(progress * 100)}% of the records written
                    </AppText>
                    <Button label="Cancel" variant="tinted" onPress={dismiss} />
                </>
            )}
            {status === "error" && (
                <>
                    <Banner variant="error" message={getErrorMessage(error)} />
                    <Button label="Retry" icon="refresh-cw" onPress={onRetry} />
                </>
            )}
            {status === "success" && <ReadyReport report={report} format={format} />}
        </Sheet>
    );
};

const styles = StyleSheet.create({
    progress: { marginTop: spacing.md },
    percent: { marginBottom: spacing.md },
});
