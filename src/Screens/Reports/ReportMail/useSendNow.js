import { formatMissingCostCount } from "../../../Domain/Money/profitAndLoss";
import { formatMonth } from "../../../Domain/reportMailPlan";
import { useReportMailMutation } from "../../../Hooks/useReportMail";
import { REPORT_FORMATS } from "../../../Services/Reports/reportFormats";
import { confirmAction } from "../../../Stores/dialogStore";
import { showToast } from "../../../Stores/toastStore";
import { describeMailError } from "./reportMailMessages";

export const showMailError = error => {
    confirmAction({
        title: "Could not send",
        message: describeMailError(error),
        confirmLabel: "OK",
        cancelLabel: null,
        icon: "alert-circle",
    });
};

/** Returns a mutation that takes a month, asks the seller, and mails that month's report. */
export const useSendNow = ({ address, format }) =>
    useReportMailMutation(
        async (reportMail, month) => {
            const missingCostCount = await reportMail.countSalesWithoutCost(month);
            const warning =
                missingCostCount > 0 ? `\n${formatMissingCostCount(missingCostCount)}.` : "";
            const isConfirmed = await confirmAction({
                title: `Send ${formatMonth(month)}?`,
                message: `The ${REPORT_FORMATS[format].label} report goes to ${address}.${warning}`,
                confirmLabel: "Send",
                icon: "send",
            });
            if (isConfirmed) {
                await reportMail.sendNow({ month, address });
                showToast({ message: "The report is on its way" });
            }
        },
        { onError: showMailError },
    );
