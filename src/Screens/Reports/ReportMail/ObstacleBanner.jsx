import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../../Components/Banner";
import { Button } from "../../../Components/Button";
import { ButtonRow } from "../../../Components/ButtonRow";
import { useReportMailMutation } from "../../../Hooks/useReportMail";
import { showToast } from "../../../Stores/toastStore";
import { showMailError, useSendNow } from "./useSendNow";

/** Shows an `obstacle` of `describeObstacle` with a button for each of its actions. */
export const ObstacleBanner = ({ obstacle, mail: { plan, serverState }, onEdit }) => {
    const navigation = useNavigation();
    const sendNow = useSendNow(plan);
    const retry = useReportMailMutation(reportMail => reportMail.retry());
    const resend = useReportMailMutation(reportMail => reportMail.resendConfirmation(), {
        onSuccess: () => showToast({ message: "Confirmation email sent again" }),
        onError: showMailError,
    });

    const getMutationProps = (mutation, variables) => ({
        isLoading: mutation.isPending,
        onPress: () => mutation.mutate(variables),
    });
    const buttonsByAction = {
        openBackup: { label: "Open Backup", onPress: () => navigation.navigate("Backup") },
        addCosts: { label: "Add costs", onPress: () => navigation.navigate("AddCosts") },
        edit: { label: "Edit details", onPress: onEdit },
        retry: { label: "Retry", ...getMutationProps(retry) },
        resend: { label: "Resend link", ...getMutationProps(resend) },
        sendAnyway: { label: "Send anyway", ...getMutationProps(sendNow, plan.month) },
        sendAgain: {
            label: "Send again",
            ...getMutationProps(sendNow, serverState?.lastDelivery?.month),
        },
    };
    const { variant, icon, title, message, actions } = obstacle;

    return (
        <>
            <Banner variant={variant} icon={icon} title={title} message={message} />
            {actions.length > 0 && (
                <ButtonRow>
                    {actions.map((action, index) => (
                        <Button
                            key={action}
                            variant={index === 0 ? "tinted" : "primary"}
                            isCompact
                            {...buttonsByAction[action]}
                        />
                    ))}
                </ButtonRow>
            )}
        </>
    );
};
