import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";

/** Creates the Android picker on `DateTimePickerAndroid`. It shows a dialog while mounted. */
export const createDialogDateTimePicker = dialog => {
    const DialogDateTimePicker = ({ mode, value, is24Hour, weekStart, onChange, onDismiss }) => {
        // Effect events keep a re-render of the parent from resetting the open dialog.
        const handleChange = useEffectEvent(onChange);
        const handleDismiss = useEffectEvent(onDismiss);
        const getOptions = useEffectEvent(() => ({
            value,
            is24Hour,
            // `weekStart` is an ISO weekday (Sunday is 7); the library counts from Sunday as 0.
            firstDayOfWeek: weekStart % 7,
        }));

        useEffect(() => {
            let isMounted = true;
            dialog.open({
                ...getOptions(),
                mode,
                onValueChange: (event, date) => isMounted && handleChange(date),
                onDismiss: () => isMounted && handleDismiss(),
                onError: () => isMounted && handleDismiss(),
            });
            return () => {
                isMounted = false;
                dialog.dismiss(mode);
            };
        }, [mode]);

        return null;
    };
    return DialogDateTimePicker;
};

/** Creates the iOS picker. The system's own settings decide its clock format and week start. */
export const createInlineDateTimePicker = NativePicker => {
    const InlineDateTimePicker = ({ mode, value, onChange }) => (
        <NativePicker
            mode={mode}
            value={value}
            display={mode === "date" ? "inline" : "spinner"}
            onValueChange={(event, date) => onChange(date)}
            style={styles.inlinePicker}
        />
    );
    return InlineDateTimePicker;
};

const styles = StyleSheet.create({
    inlinePicker: { alignSelf: "center" },
});
