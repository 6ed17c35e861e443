import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read each new, non-empty `message`. Only Android supports `aria-live`. */
export const useVoiceOverAnnouncement = message => {
    useEffect(() => {
        if (message && Platform.OS === "ios") {
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
        }
    }, [message]);
};
