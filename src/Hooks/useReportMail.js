import { useMutation, useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { planReportMail } from "../Domain/reportMailPlan";
import { useIsOnline } from "./useIsOnline";
import { useRecordsQuery } from "./useRecords";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";
import { useSyncStatus } from "./useSync";
import { useToday } from "./useToday";

const POLL_INTERVAL_MS = 30_000;
const WAITING_POLL_INTERVAL_MS = 3000;

/**
 * Returns the service's state with its `plan`. `draftSettings` replace saved ones, for a preview.
 * `missingCostCount` is that of the due month. `isHidden` means that the server has no report mail.
 */
export const useReportMail = draftSettings => {
    const { reportMail, sync } = useServices();
    const state = useSyncExternalStore(reportMail.subscribe, reportMail.getState);
    const settings = { ...useSettings(), ...draftSettings };
    const syncStatus = useSyncStatus();
    const isOnline = useIsOnline();
    const today = useToday();
    const plan = planReportMail({ ...state, settings, now: today });
    const { data: missingCostCount = 0 } = useRecordsQuery(
        ["missingCostCount", plan.month],
        () => reportMail.countSalesWithoutCost(plan.month),
        { enabled: plan.isDue },
    );

    return {
        ...state,
        plan,
        today,
        isOnline,
        missingCostCount: plan.isDue ? missingCostCount : 0,
        isEnabled: settings.isMonthlyReportEnabled,
        isSharing: Boolean(syncStatus?.isEnabled),
        isSyncPaused: Boolean(syncStatus?.requiredAction),
        isHidden: !sync.serverClient || !syncStatus || state.serverState?.isAvailable === false,
    };
};

/** Keeps the server's state current while mounted; faster while a confirmation or mail is awaited. */
export const useReportMailPolling = ({ plan, serverState, isSharing, isSyncPaused, isOnline }) => {
    const { reportMail, sync } = useServices();
    const isWaiting =
        plan.recipientStatus === "pending" || serverState?.lastDelivery?.status === "queued";
    return useQuery({
        queryKey: ["reportMail"],
        queryFn: () => reportMail.refresh().then(() => null),
        enabled: Boolean(sync.serverClient) && isSharing && !isSyncPaused && isOnline,
        staleTime: 0,
        refetchInterval: isWaiting ? WAITING_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    });
};

/** Returns a mutation that runs `run(reportMailService, variables)`. */
export const useReportMailMutation = (run, options) => {
    const { reportMail } = useServices();
    return useMutation({ mutationFn: variables => run(reportMail, variables), ...options });
};
