import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
import { useSyncExternalStore } from "react";
import { usePlatform, useServices } from "./useServices";

const COUNTDOWN_INTERVAL_MS = 250;

const BIOMETRIC_NAMES = Platform.select({
    android: { face: "face unlock", fingerprint: "fingerprint" },
    default: { face: "Face ID", fingerprint: "Touch ID" },
});

const subscribeToCountdown = listener => {
    const interval = setInterval(listener, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(interval);
};

/** Returns the lock service as `lock`, with the members of its current state. */
export const useLock = () => {
    const { lock } = useServices();
    return { lock, ...useSyncExternalStore(lock.subscribe, lock.getState) };
};

/** Returns the seconds left of a lockout, or 0. */
export const useLockoutSeconds = () =>
    useSyncExternalStore(subscribeToCountdown, useServices().lock.getLockoutSeconds);

/** Returns the name of the device's biometric check, such as "Face ID", or null without one. */
export const useBiometricName = () => {
    const { biometrics } = usePlatform();
    const query = useQuery({
        queryKey: ["biometricType"],
        queryFn: biometrics.getType,
        staleTime: 0,
    });
    return BIOMETRIC_NAMES[query.data] ?? null;
};
