import { useRef, useState } from "react";
import { set, useForm } from "react-hook-form";

const createResolver = validate => values => {
    const messages = Object.entries(validate(values)).filter(([, message]) => message);
    const errors = {};
    messages.forEach(([name, message]) => set(errors, name, { type: "validate", message }));
    return { values: messages.length === 0 ? values : {}, errors };
};

/**
 * react-hook-form with a Domain validator. Bind fields with `ControlledField`.
 *
 * `validate(values)` returns `{fieldName: message}`. `onSubmit(values, options)` receives the
 * argument of `submit(options)`. A rejection whose `code` is in `fieldsByErrorCode` shows at that
 * field; any other becomes `submitError`, for `SubmitErrorBanner`. The draft is kept either way.
 *
 * Returns the members of `useForm` plus `submit`, `submitError`, `isSubmitting` and `isDirty`.
 */
export const useValidatedForm = ({ defaultValues, validate, onSubmit, fieldsByErrorCode = {} }) => {
    const form = useForm({ defaultValues, resolver: createResolver(validate) });
    const [submitError, setSubmitError] = useState(null);
    // `formState.isSubmitting` changes only on the next render, too late for a double tap.
    const isSubmitPendingRef = useRef(false);

    const showFailure = error => {
        const name = fieldsByErrorCode[error.code];
        if (name) {
            form.setError(
                name,
                { type: error.code, message: error.message },
                { shouldFocus: true },
            );
        } else {
            setSubmitError(error);
        }
    };

    const submit = async options => {
        if (isSubmitPendingRef.current) {
            return;
        }
        isSubmitPendingRef.current = true;
        setSubmitError(null);
        try {
            await form.handleSubmit(values => onSubmit(values, options))();
        } catch (error) {
            showFailure(error);
        } finally {
            isSubmitPendingRef.current = false;
        }
    };

    const { isDirty, isSubmitting } = form.formState;
    return { ...form, submit, submitError, isDirty, isSubmitting };
};
