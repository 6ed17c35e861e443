import { OptionSheet } from "../../Components/Overlays/OptionSheet";
import { useSettings, useUpdateSettings } from "../../Hooks/useSettings";
import { showErrorToast } from "../../Stores/toastStore";
import { SheetRow } from "./SheetRow";

/** A row that sets the settings `field` to one of `options` as soon as it is chosen. */
export const ChoiceRow = ({ icon, title, field, options }) => {
    const value = useSettings()[field];
    const updateSettings = useUpdateSettings();
    const saveOption = option =>
        updateSettings.mutateAsync({ [field]: option.value }).catch(showErrorToast);
    return (
        <SheetRow
            icon={icon}
            title={title}
            value={options.find(option => option.value === value)?.label}
            renderSheet={closeSheet => (
                <OptionSheet
                    title={title}
                    options={options}
                    value={value}
                    onSelect={saveOption}
                    onClose={closeSheet}
                />
            )}
        />
    );
};
