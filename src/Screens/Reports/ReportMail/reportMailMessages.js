import { getErrorMessage } from "../../../Domain/errors";
import { formatMissingCostCount } from "../../../Domain/Money/profitAndLoss";
import { formatMonth } from "../../../Domain/reportMailPlan";
import { formatCount } from "../../../Domain/text";

const UNREACHABLE_MESSAGE = "The server can’t be reached right now.";

const MESSAGES_BY_ERROR_CODE = {
    network: UNREACHABLE_MESSAGE,
    internal: UNREACHABLE_MESSAGE,
    unavailable: UNREACHABLE_MESSAGE,
    rate_limited: "The server is busy right now.",
    reconnect_required: "Reconnect Dropbox on the Backup screen first.",
    invalid_address: "Mail can’t be sent to this address. Check it for typos.",
    recipient_not_confirmed: "This address has not been confirmed yet.",
    recipient_stopped: "The owner of this address has stopped the reports.",
    report_too_large:
        "The report is too large to email. CSV is the smallest format; or use Create report and share the file.",
};

const LIMIT_NOUNS = {
    report_limit_reached: "reports",
    confirmation_limit_reached: "confirmation emails",
};

export const describeMailError = error => {
    if (error.code in LIMIT_NOUNS) {
        const delay = formatCount(Math.ceil(error.retryAfterSeconds / 3600), "hour");
        return `The daily limit of ${LIMIT_NOUNS[error.code]} is reached. More can be sent in ${delay}.`;
    }
    return MESSAGES_BY_ERROR_CODE[error.code] ?? getErrorMessage(error);
};

const describeFailure = ({ error }, title) => {
    const needsEdit = ["report_too_large", "invalid_address"].includes(error.code);
    return {
        variant: "error",
        title,
        message: describeMailError(error) + (needsEdit ? "" : " It will be tried again for you."),
        actions: [needsEdit ? "edit" : "retry"],
        isUrgent: needsEdit,
    };
};

const describeConnection = ({ isEnabled, isSharing, isSyncPaused, isOnline }) => {
    if (!isSharing) {
        return {
            variant: isEnabled ? "warning" : "info",
            title: "Sharing is off",
            message:
                "Monthly emails go through your shared database. Connect Dropbox and turn sharing on to use them.",
            actions: ["openBackup"],
        };
    }
    if (isSyncPaused) {
        return {
            variant: "warning",
            title: "Sharing is paused",
            message: "No report is sent until this device syncs again.",
            actions: ["openBackup"],
        };
    }
    return isOnline
        ? null
        : {
              icon: "wifi-off",
              title: "You’re offline",
              message: "Changes, and any report that is due, go out when you’re back online.",
              actions: [],
          };
};

const describeRecipient = ({ plan: { address, recipientStatus, isDue }, failure }) => {
    if (address === null) {
        const message = "Add the address that should get the report.";
        return { variant: "warning", title: "No report address", message, actions: ["edit"] };
    }
    switch (recipientStatus) {
        case "confirmed":
            return null;
        case "pending":
            return {
                icon: "clock",
                title: "Address not confirmed yet",
                message: `We emailed a link to ${address}. Reports start once its owner confirms. The link lasts 7 days and may be in spam.`,
                actions: ["resend"],
                isUrgent: isDue,
            };
        case "stopped":
            return {
                variant: "warning",
                title: "The recipient stopped the reports",
                message: `Only the owner of ${address} can resume them, with the link in any earlier report. You can use another address.`,
                actions: ["edit"],
                isUrgent: isDue,
            };
        default:
            return failure
                ? describeFailure(failure, "The address isn’t set up yet")
                : { icon: "clock", message: `Setting up ${address}…`, actions: [] };
    }
};

const describeReport = ({ plan, serverState: { lastDelivery }, failure, missingCostCount }) => {
    const monthName = formatMonth(plan.month);
    if (missingCostCount > 0) {
        return {
            variant: "warning",
            title: `Review ${monthName} first`,
            message: `${formatMissingCostCount(missingCostCount)}, so profit looks higher than it is. The report goes out once every sale has one.`,
            actions: ["sendAnyway", "addCosts"],
            isUrgent: true,
        };
    }
    if (plan.isDue) {
        return failure
            ? describeFailure(failure, `${monthName} wasn’t sent`)
            : { icon: "send", message: `Preparing the report for ${monthName}…`, actions: [] };
    }
    return lastDelivery?.status === "failed"
        ? {
              variant: "error",
              title: `${formatMonth(lastDelivery.month)} wasn’t delivered`,
              message: "The mail server didn’t accept it. Check the address, then send it again.",
              actions: ["edit", "sendAgain"],
              isUrgent: true,
          }
        : null;
};

/**
 * Returns what stands in the way of the next report, for a result of `useReportMail`, or null:
 * `Banner` props, the names of its `actions`, and `isUrgent` if only the seller can resolve it.
 */
export const describeObstacle = mail =>
    describeConnection(mail) ??
    (mail.isEnabled ? (describeRecipient(mail) ?? describeReport(mail)) : null);

export const DELIVERY_STATUSES = {
    queued: { icon: "clock", tone: "primary", label: "Sending to" },
    retrying: { icon: "clock", tone: "warning", label: "Delayed, still trying to reach" },
    sent: { icon: "check", tone: "profit", label: "Sent to" },
    failed: { icon: "x", tone: "loss", label: "Not delivered to" },
    canceled: { icon: "slash", tone: "warning", label: "Cancelled before it went to" },
};
