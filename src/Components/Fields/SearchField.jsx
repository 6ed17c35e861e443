import { IconButton } from "../IconButton";
import { TextField } from "./TextField";

/** A search input with a clear button. `label` is its placeholder and its accessible name. */
export const SearchField = ({ label = "Search", value, onChange, ...fieldProps }) => (
    <TextField
        aria-label={label}
        placeholder={label}
        icon="search"
        value={value}
        onChange={onChange}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        right={
            value ? (
                <IconButton
                    icon="x"
                    label="Clear search"
                    tone="secondary"
                    size={18}
                    onPress={() => onChange("")}
                />
            ) : null
        }
        {...fieldProps}
    />
);
