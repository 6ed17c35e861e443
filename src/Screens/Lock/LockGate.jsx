import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLock } from "../../Hooks/useLock";
import { LockScreen } from "./LockScreen";

/**
 * Covers `children` while the app is locked. They mount at the first unlock and then stay mounted,
 * hidden from sight, touch and screen readers, so a draft or an import survives a lock.
 */
export const LockGate = ({ children }) => {
    const { isLocked } = useLock();
    const [hasOpened, setHasOpened] = useState(!isLocked);
    if (!isLocked && !hasOpened) {
        setHasOpened(true);
    }

    return (
        <View style={styles.fill}>
            <View
                collapsable={false}
                aria-hidden={isLocked}
                style={[styles.fill, isLocked && styles.hidden]}
            >
                {hasOpened && children}
            </View>
            {isLocked && <LockScreen />}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // `display: "none"` would destroy the native views, and with them the scroll positions.
    hidden: { opacity: 0, pointerEvents: "none" },
});
