import { AppText } from "../../Components/AppText";
import { Header } from "../../Components/Header";
import { Screen } from "../../Components/Screen";
import { ErrorState } from "../../Components/States/ErrorState";
import { getErrorMessage } from "../../Domain/errors";

const DEFAULT_MESSAGE = "Restart your phone and try again.";

export const StartupErrorScreen = ({ error, onRetry }) => (
    <Screen header={<Header title="Marginbook" />}>
        <ErrorState
            icon="database"
            title="Could not open your data"
            message={`${getErrorMessage(error, DEFAULT_MESSAGE)} Nothing has been deleted. Removing the app would delete your data, so do that only if you have a backup.`}
            onRetry={onRetry}
        />
        <AppText variant="caption" tone="secondary" align="center" selectable>
            Details: {error.message}
        </AppText>
    </Screen>
);
