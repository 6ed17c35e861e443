import { confirmDiscard } from "../../Stores/dialogStore";
import { Button } from "../Button";
import { SubmitErrorBanner } from "../Fields/SubmitErrorBanner";
import { Sheet } from "./Sheet";

/** A `Sheet` for a `useValidatedForm` `form`: it has the submit button and asks before discarding. */
export const FormSheet = ({ form, submitLabel = "Save", onClose, ...sheetProps }) => {
    const requestClose = async () => {
        if (!form.isDirty || (await confirmDiscard())) {
            onClose();
        }
    };
    return (
        <Sheet
            onClose={requestClose}
            footer={
                <>
                    <SubmitErrorBanner error={form.submitError} />
                    <Button
                        label={submitLabel}
                        isLoading={form.isSubmitting}
                        onPress={form.submit}
                    />
                </>
            }
            {...sheetProps}
        />
    );
};
