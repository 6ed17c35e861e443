import { useSyncExternalStore } from "react";
import { usePlatform } from "./useServices";

export const useIsOnline = () => {
    const { network } = usePlatform();
    return useSyncExternalStore(network.subscribe, network.isOnline);
};
