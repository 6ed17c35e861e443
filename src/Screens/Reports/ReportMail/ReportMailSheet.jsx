import { useWatch } from "react-hook-form";
import { Banner } from "../../../Components/Banner";
import { ChipGroup } from "../../../Components/Chip";
import { ControlledField } from "../../../Components/Fields/ControlledField";
import { EmailField } from "../../../Components/Fields/EmailField";
import { FormSheet } from "../../../Components/Overlays/FormSheet";
import { parseReportMailForm, validateReportMailForm } from "../../../Domain/Forms/reportMailForm";
import { formatMonth } from "../../../Domain/reportMailPlan";
import { useFormatters } from "../../../Hooks/useFormatters";
import { useReportMail } from "../../../Hooks/useReportMail";
import { useSettings } from "../../../Hooks/useSettings";
import { useSettingsForm } from "../../../Hooks/useSettingsForm";
import { REPORT_FORMATS } from "../../../Services/Reports/reportFormats";

const FORMAT_OPTIONS = Object.entries(REPORT_FORMATS).map(([value, { label }]) => ({
    value,
    label,
}));

const FormatField = ({ value, onChange }) => (
    <ChipGroup label="Format" options={FORMAT_OPTIONS} value={value} onChange={onChange} />
);

/** Says what will be sent and when, for valid form `values`. */
const SchedulePreview = ({ values }) => {
    const { formatShortDate } = useFormatters();
    const { plan, today } = useReportMail(parseReportMailForm(values));
    const isConfirmed = plan.recipientStatus === "confirmed";
    const dueNowText = isConfirmed ? "right away" : "once the address is confirmed";
    const dueText =
        plan.dueDate <= today ? dueNowText : `on ${formatShortDate(plan.dueDate, today)}`;
    return (
        <Banner
            icon="send"
            title={`${formatMonth(plan.month)} goes out ${dueText}`}
            message="Each report lists all of the month’s records, with customer names, costs and profit. It is sent when the app first syncs on or after your day."
        />
    );
};

/** Edits the address, day and format of the monthly email. Saving turns it on. */
export const ReportMailSheet = ({ onClose }) => {
    const settings = useSettings();
    const form = useSettingsForm({
        defaultValues: {
            defaultEmail: settings.defaultEmail ?? "",
            monthlyReportDay: String(settings.monthlyReportDay),
            monthlyReportFormat: settings.monthlyReportFormat,
        },
        validate: validateReportMailForm,
        parseValues: parseReportMailForm,
        onSaved: onClose,
    });
    const values = useWatch({ control: form.control });

    return (
        <FormSheet
            title="Email last month’s report"
            submitLabel={settings.isMonthlyReportEnabled ? "Save" : "Turn on"}
            form={form}
            onClose={onClose}
        >
            <ControlledField
                form={form}
                name="defaultEmail"
                nextName="monthlyReportDay"
                label="Report email"
                component={EmailField}
                hint="A new address first gets a link to confirm"
            />
            <ControlledField
                form={form}
                name="monthlyReportDay"
                isLast
                label="Day of the month"
                hint="Leave time for imports. A shorter month uses its last day."
                inputMode="numeric"
            />
            <ControlledField form={form} name="monthlyReportFormat" component={FormatField} />
            {!validateReportMailForm(values).monthlyReportDay && (
                <SchedulePreview values={values} />
            )}
        </FormSheet>
    );
};
