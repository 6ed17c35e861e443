import { ControlledField } from "../../Components/Fields/ControlledField";
import { EmailField } from "../../Components/Fields/EmailField";
import { FormSheet } from "../../Components/Overlays/FormSheet";
import { validateDefaultEmailForm } from "../../Domain/Forms/settingsForms";
import { cleanOptionalText } from "../../Domain/text";
import { useSettings } from "../../Hooks/useSettings";
import { useSettingsForm } from "../../Hooks/useSettingsForm";

const HINT = "Filled in when you email a report. Leave it empty to type one each time.";
const MONTHLY_HINT = "Your monthly email goes here. A new address first gets a link to confirm.";

export const ReportEmailSheet = ({ onClose }) => {
    const { defaultEmail, isMonthlyReportEnabled } = useSettings();
    const form = useSettingsForm({
        defaultValues: { defaultEmail: defaultEmail ?? "" },
        validate: validateDefaultEmailForm,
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
                component={EmailField}
                hint={isMonthlyReportEnabled ? MONTHLY_HINT : HINT}
                autoFocus
            />
        </FormSheet>
    );
};
