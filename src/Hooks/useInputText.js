import { useState } from "react";

/**
 * Mirrors a controlled input's `value` in local state and returns `[text, changeText]`.
 * Inside a `Portal`, `value` arrives one commit after the keystroke; a native input given the stale
 * value in between would reset its text and cursor.
 */
export const useInputText = (value, onChange) => {
    const [text, setText] = useState(value);
    const [previousValue, setPreviousValue] = useState(value);

    if (value !== previousValue) {
        setPreviousValue(value);
        setText(value);
    }

    const changeText = nextText => {
        setText(nextText);
        onChange(nextText);
    };
    return [text ?? "", changeText];
};
