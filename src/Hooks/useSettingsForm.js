import { useUpdateSettings } from "./useSettings";
import { useValidatedForm } from "./useValidatedForm";

/** A `useValidatedForm` that saves the settings fields `parseValues(values)`, then calls `onSaved`. */
export const useSettingsForm = ({ defaultValues, validate, parseValues, onSaved }) => {
    const updateSettings = useUpdateSettings();
    return useValidatedForm({
        defaultValues,
        validate,
        onSubmit: async values => {
            await updateSettings.mutateAsync(parseValues(values));
            onSaved();
        },
    });
};
