import { getErrorMessage } from "../Domain/errors";
import { Banner } from "./Banner";

/** Shows a form's `submitError`, or nothing when it is `null`. */
export const SubmitErrorBanner = ({ error, title = "Could not save" }) =>
    error ? (
        <Banner
            variant="error"
            title={title}
            message={getErrorMessage(error, "What you entered is still here. Please try again.")}
        />
    ) : null;
