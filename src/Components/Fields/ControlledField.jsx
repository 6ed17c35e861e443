import { useController } from "react-hook-form";
import { TextField } from "./TextField";

/**
 * Binds a field `component` (default `TextField`) to `name` in a `useValidatedForm` `form`.
 * The return key focuses the field `nextName`, or submits when `isLast`. `onChange` runs after the
 * form has taken a value that the user entered.
 */
export const ControlledField = ({
    form,
    name,
    component: Field = TextField,
    nextName,
    isLast = false,
    onChange,
    ...fieldProps
}) => {
    const { field, fieldState } = useController({ control: form.control, name });

    const handleChange = value => {
        field.onChange(value);
        onChange?.(value);
    };

    return (
        <Field
            ref={field.ref}
            value={field.value}
            onChange={handleChange}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...(nextName && {
                returnKeyType: "next",
                submitBehavior: "submit",
                onSubmitEditing: () => form.setFocus(nextName),
            })}
            {...(isLast && { returnKeyType: "done", onSubmitEditing: () => form.submit() })}
            {...fieldProps}
        />
    );
};
