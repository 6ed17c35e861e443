import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../Components/Banner";
import { Button } from "../../../Components/Button";
import { ListCard } from "../../../Components/Card";
import { ListRow } from "../../../Components/ListRow";
import { Section } from "../../../Components/Section";
import { SwitchRow } from "../../../Components/SwitchRow";
import { spacing } from "../../../Config/theme";
import { formatMonth, getLastMonth } from "../../../Domain/reportMailPlan";
import { useFormatters } from "../../../Hooks/useFormatters";
import { useReportMail, useReportMailPolling } from "../../../Hooks/useReportMail";
import { useUpdateSettings } from "../../../Hooks/useSettings";
import { REPORT_FORMATS } from "../../../Services/Reports/reportFormats";
import { showErrorToast } from "../../../Stores/toastStore";
import { ObstacleBanner } from "./ObstacleBanner";
import { DELIVERY_STATUSES, describeMailError, describeObstacle } from "./reportMailMessages";
import { ReportMailSheet } from "./ReportMailSheet";
import { useSendNow } from "./useSendNow";

const DeliveryRow = ({ delivery: { month, status, address, updatedAt }, today }) => {
    const { formatShortDate } = useFormatters();
    const { icon, tone, label } = DELIVERY_STATUSES[status];
    return (
        <ListRow
            icon={icon}
            tone={tone}
            title={formatMonth(month)}
            subtitle={`${formatShortDate(updatedAt, today)} · ${label} ${address}`}
            aria-live="polite"
        />
    );
};

const SendNowButton = ({ plan, today }) => {
    const sendNow = useSendNow(plan);
    const month = getLastMonth(today);
    return (
        <Button
            label={`Send ${formatMonth(month)} now`}
            icon="send"
            variant="tinted"
            isCompact
            isLoading={sendNow.isPending}
            onPress={() => sendNow.mutate(month)}
        />
    );
};

/** The switch, state and last delivery of the monthly email; nothing if the server has none. */
export const ReportMailCard = () => {
    const mail = useReportMail();
    const polling = useReportMailPolling(mail);
    const updateSettings = useUpdateSettings();
    const { formatShortDate } = useFormatters();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { plan, serverState, today, isEnabled, isSharing } = mail;

    if (mail.isHidden || (serverState === null && polling.isLoading)) {
        return null;
    }
    const obstacle = describeObstacle(mail);
    const openSheet = () => setIsSheetOpen(true);
    const turnOff = () =>
        updateSettings.mutateAsync({ isMonthlyReportEnabled: false }).catch(showErrorToast);
    const dueText = plan.dueDate <= today ? "now" : formatShortDate(plan.dueDate, today);
    const recipientText = plan.address ? ` to ${plan.address}` : "";

    const renderFooter = () => {
        if (obstacle) {
            return <ObstacleBanner obstacle={obstacle} mail={mail} onEdit={openSheet} />;
        }
        if (polling.isError) {
            return (
                <Banner
                    variant="warning"
                    title="Could not check the status"
                    message={describeMailError(polling.error)}
                    actionLabel="Retry"
                    onAction={() => polling.refetch()}
                />
            );
        }
        return isEnabled ? <SendNowButton plan={plan} today={today} /> : null;
    };
    const footer = renderFooter();

    return (
        <Section title="Monthly email">
            <ListCard role="group" aria-label="Monthly email">
                <SwitchRow
                    icon="mail"
                    title="Email last month’s report"
                    subtitle={isEnabled ? null : "To you or your accountant"}
                    value={isEnabled}
                    isDisabled={!isEnabled && !isSharing}
                    onChange={isEnabled ? turnOff : openSheet}
                />
                {isEnabled && (
                    <ListRow
                        icon="calendar"
                        title={`Next: ${formatMonth(plan.month)}`}
                        subtitle={`Due ${dueText} · ${REPORT_FORMATS[plan.format].label}${recipientText}`}
                        onPress={openSheet}
                    />
                )}
                {isEnabled && serverState?.lastDelivery && (
                    <DeliveryRow delivery={serverState.lastDelivery} today={today} />
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </ListCard>
            {isSheetOpen && <ReportMailSheet onClose={() => setIsSheetOpen(false)} />}
        </Section>
    );
};

const styles = StyleSheet.create({
    footer: { gap: spacing.md, paddingVertical: spacing.md },
});
