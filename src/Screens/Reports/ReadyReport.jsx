import { AppText } from "../../Components/AppText";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { ButtonRow } from "../../Components/ButtonRow";
import { ListRow } from "../../Components/ListRow";
import { formatCount } from "../../Domain/text";
import { useFormatters } from "../../Hooks/useFormatters";
import { useSendReport } from "../../Hooks/useReportFile";
import { useSettings } from "../../Hooks/useSettings";
import { FORMAT_OPTIONS } from "./FormatSection";

/** A written `report` with Share and Email. The system does not say whether it was sent. */
export const ReadyReport = ({ report, format }) => {
    const { defaultEmail } = useSettings();
    const { formatMoney } = useFormatters();
    const sendReport = useSendReport(report);
    const { recordCount, profit } = report.totals;

    return (
        <>
            <ListRow
                icon={FORMAT_OPTIONS[format].icon}
                tone={FORMAT_OPTIONS[format].tone}
                title={report.name}
                subtitle={`${formatCount(recordCount, "record")} · ${formatMoney(profit)} profit`}
            />
            {sendReport.isError && (
                <Banner
                    variant="error"
                    title="Could not share the report"
                    message="Try again, or close this and create the report again."
                />
            )}
            <ButtonRow>
                <Button
                    label="Share"
                    icon="share"
                    variant="tinted"
                    onPress={() => sendReport.mutate("share")}
                />
                <Button label="Email" icon="mail" onPress={() => sendReport.mutate("email")} />
            </ButtonRow>
            <AppText variant="caption" tone="secondary" align="center">
                {defaultEmail
                    ? `The email is addressed to ${defaultEmail}`
                    : "Set a report email in Settings to have the address filled in"}
            </AppText>
        </>
    );
};
