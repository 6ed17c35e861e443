import { TextField } from "./TextField";

/** A `TextField` with the keyboard and autofill for an email address. */
export const EmailField = props => (
    <TextField
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
    />
);
