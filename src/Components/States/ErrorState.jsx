import { Button } from "../Button";
import { EmptyState } from "./EmptyState";

/** An `EmptyState` for a failure, with a Retry button. `children` are further buttons. */
export const ErrorState = ({
    icon = "alert-circle",
    title = "Could not load this",
    message = "Your records have not been changed. Please try again.",
    onRetry,
    children,
    ...stateProps
}) => (
    <EmptyState icon={icon} tone="loss" title={title} message={message} {...stateProps}>
        {onRetry && <Button label="Retry" icon="refresh-cw" onPress={onRetry} />}
        {children}
    </EmptyState>
);
