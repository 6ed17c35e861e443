import { useMutation } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

/** Returns the result of `describeSyncStatus`, or null for a moment after launch. */
export const useSyncStatus = () => {
    const { sync } = useServices();
    return useSyncExternalStore(sync.subscribe, sync.getStatus);
};

/** Returns a mutation that runs `run(syncService, variables)`. */
export const useSyncMutation = (run, options) => {
    const { sync } = useServices();
    return useMutation({ mutationFn: variables => run(sync, variables), ...options });
};
