import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { RECORDS_KEY } from "./useRecords";
import { usePlatform, useServices } from "./useServices";

const LISTING_KEY = "backupListing";

/** Runs `read(backup)` again when the service changes, and when the app returns to the screen. */
const useBackupQuery = (queryKey, read) => {
    const { backup } = useServices();
    const { appState } = usePlatform();
    const query = useQuery({ queryKey, queryFn: () => read(backup), gcTime: 0 });
    const { refetch } = query;

    useEffect(() => {
        const stopFunctions = [backup, appState].map(source => source.subscribe(() => refetch()));
        return () => stopFunctions.forEach(stopListening => stopListening());
    }, [backup, appState, refetch]);
    return query;
};

export const useTargetStatus = targetId =>
    useBackupQuery(["backupStatus", targetId], backup => backup.getTargetStatus(targetId));

export const useDestination = targetId =>
    useBackupQuery(["backupDestination", targetId], backup => backup.getDestination(targetId));

export const useBackupNotices = () =>
    useBackupQuery([RECORDS_KEY, "backupNotices"], backup => backup.getNotices());

/** Lists a target's backups afresh each time that a screen opens or `destinationId` changes. */
export const useBackupListing = (targetId, { destinationId, enabled } = {}) => {
    const { backup } = useServices();
    return useQuery({
        queryKey: [LISTING_KEY, targetId, destinationId],
        queryFn: () => backup.listBackups(targetId),
        staleTime: 0,
        gcTime: 0,
        enabled,
    });
};

/** Returns the mutation that applies a prepared restore. Its data is the backup that undoes it. */
export const useApplyRestore = () => {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: preparedRestore => preparedRestore.apply(),
        onSuccess: () => queryClient.invalidateQueries({ queryKey: [LISTING_KEY, "undo"] }),
    });
};
