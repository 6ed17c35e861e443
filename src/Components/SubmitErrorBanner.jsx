import { Banner } from "./Banner";

/** Shows a form's `submitError`, or nothing when it is `null`. */
export const SubmitErrorBanner = ({ error, title = "Could not save" }) =>
    error ? (
        <Banner
            variant="error"
            title={title}
            message="What you entered is still here. Check that the device has free storage, then try again."
        />
    ) : null;
