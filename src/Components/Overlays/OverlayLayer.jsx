import { createContext, useContext, useEffect, useLayoutEffect, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { durationsMs } from "../../Config/theme";
import { useHardwareBack } from "../../Hooks/useHardwareBack";
import { useTheme } from "../../Hooks/useTheme";
import { removeOverlay } from "../../Stores/overlayStore";

const TIMING = { duration: durationsMs.overlay, easing: Easing.out(Easing.cubic) };

const OverlayContext = createContext(null);

/** Returns `{progress, isTopmost}`; `progress` is a shared value from 0 (hidden) to 1 (shown). */
export const useOverlay = () => useContext(OverlayContext);

/** One entry of the overlay store: animates it in and out, then removes it. */
export const OverlayLayer = ({ overlay: { id, element, isClosing }, isTopmost }) => {
    const progress = useSharedValue(0);
    const context = useMemo(() => ({ progress, isTopmost }), [progress, isTopmost]);

    useLayoutEffect(() => {
        progress.set(withTiming(isClosing ? 0 : 1, TIMING));
    }, [progress, isClosing]);

    useEffect(() => {
        if (!isClosing) {
            return undefined;
        }
        const timeoutId = setTimeout(() => removeOverlay(id), durationsMs.overlay);
        return () => clearTimeout(timeoutId);
    }, [id, isClosing]);

    // A closing layer still takes touches, so a double tap cannot reach the screen behind it.
    return (
        <View collapsable={false} aria-hidden={!isTopmost} style={styles.layer}>
            <OverlayContext.Provider value={context}>{element}</OverlayContext.Provider>
            {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
    );
};

/** Dims what is behind an overlay. A press on it, or Android's back button, calls `onClose`. */
export const Backdrop = ({ onClose }) => {
    const { colors } = useTheme();
    const { progress, isTopmost } = useOverlay();
    const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    useHardwareBack(isTopmost, onClose);
    return (
        <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
        >
            <Pressable
                role="button"
                aria-label="Dismiss"
                onPress={() => onClose()}
                style={StyleSheet.absoluteFill}
            />
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    layer: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
});
