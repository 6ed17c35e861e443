import { Banner } from "../../Components/Banner";
import { getErrorMessage } from "../../Domain/errors";

/** Shows why the last task of `useCancellableTask` ended early. */
export const TaskErrorBanner = ({ task, title }) => {
    if (!task.error) {
        return null;
    }
    const isCancelled = task.error.code === "cancelled";
    return (
        <Banner
            variant={isCancelled ? "info" : "error"}
            title={isCancelled ? undefined : title}
            message={getErrorMessage(task.error, "Nothing was changed. Please try again.")}
            onDismiss={task.clearError}
        />
    );
};
