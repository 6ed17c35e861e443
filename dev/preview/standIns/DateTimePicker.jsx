import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { set } from "date-fns/set";
import { useEffect, useEffectEvent } from "react";
import { createElement, showDialog } from "./showDialog";

const MODES = {
    date: { label: "Date", title: "Select date", pattern: "yyyy-MM-dd" },
    time: { label: "Time", title: "Select time", pattern: "HH:mm" },
};

/** Like the native pickers, a date picker keeps the time of `value`, and a time picker its date. */
const parseInput = (text, mode, value) => {
    const parsed = parse(text, MODES[mode].pattern, value);
    return mode === "date"
        ? set(parsed, { hours: value.getHours(), minutes: value.getMinutes() })
        : parsed;
};

/** Draws in the view tree and reports every change, as on iOS. */
export const InlineDateTimePicker = ({ mode, value, onChange }) => (
    <input
        className="date-time-input"
        type={mode}
        aria-label={MODES[mode].title}
        defaultValue={format(value, MODES[mode].pattern)}
        onChange={({ target }) => target.value && onChange(parseInput(target.value, mode, value))}
    />
);

/** Opens a dialog and calls `onChange` or `onDismiss` once, as on Android. */
export const DialogDateTimePicker = ({ mode, value, onChange, onDismiss }) => {
    const showPicker = useEffectEvent(async signal => {
        const { label, title, pattern } = MODES[mode];
        const input = createElement("input", {
            type: mode,
            ariaLabel: label,
            value: format(value, pattern),
        });
        const buttonLabels = ["Cancel", "OK"];
        const answer = await showDialog({ title, content: [input], buttonLabels, signal });
        if (answer === "OK" && input.value) {
            onChange(parseInput(input.value, mode, value));
        } else if (!signal.aborted) {
            onDismiss();
        }
    });

    useEffect(() => {
        const controller = new AbortController();
        showPicker(controller.signal);
        return () => controller.abort();
    }, []);

    return null;
};
