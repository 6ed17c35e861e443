import { getErrorMessage } from "../../Domain/errors";
import { Banner } from "../Banner";

/** Shows a form's `submitError`, or nothing when it is `null`. */
export const SubmitErrorBanner = ({ error }) =>
    error ? (
        <Banner
            variant="error"
            title="Could not save"
            message={getErrorMessage(error, "What you entered is still here. Please try again.")}
        />
    ) : null;
