import { useState } from "react";
import { NameSheet } from "../Overlays/NameSheet";
import { SelectField } from "./SelectField";

/** A `SelectField` that opens a `NameSheet` with the props in `sheet`. */
export const NameField = ({ label, value, onChange, sheet, ...fieldProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectField
                label={label}
                value={value}
                onPress={() => setIsOpen(true)}
                {...fieldProps}
            />
            {isOpen && (
                <NameSheet
                    title={label}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                    {...sheet}
                />
            )}
        </>
    );
};
