import { ControlledField } from "../../Components/ControlledField";
import { FormSheet } from "../../Components/FormSheet";
import { validateReportEmailForm } from "../../Domain/settingsForms";
import { cleanOptionalText } from "../../Domain/text";
import { useSettings } from "../../Hooks/useSettings";
import { useSettingsForm } from "./useSettingsForm";

export const ReportEmailSheet = ({ onClose }) => {
    const { defaultEmail } = useSettings();
    const form = useSettingsForm({
        defaultValues: { defaultEmail: defaultEmail ?? "" },
        validate: validateReportEmailForm,
        parseValues: values => ({ defaultEmail: cleanOptionalText(values.defaultEmail) }),
        onSaved: onClose,
    });
    return (
        <FormSheet title="Report email" form={form} onClose={onClose}>
            <ControlledField
                form={form}
                name="defaultEmail"
                isLast
                label="Email address"
                placeholder="name@example.com"
                hint="Filled in when you email a report. Leave it empty to type one each time."
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
            />
        </FormSheet>
    );
};
