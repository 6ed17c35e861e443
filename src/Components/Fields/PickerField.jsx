import { useState } from "react";
import { SelectField } from "./SelectField";

/** A `SelectField` that mounts `renderPicker(closePicker)` when pressed. */
export const PickerField = ({ renderPicker, ...selectProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectField onPress={() => setIsOpen(true)} {...selectProps} />
            {isOpen && renderPicker(() => setIsOpen(false))}
        </>
    );
};
