import { useRef } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { durationsMs } from "../Config/theme";

const DISMISS_DISTANCE = 72;

/**
 * Returns `dragHandlers` to spread on a view, and the shared value `dragOffset` of its downward drag.
 * A release past DISMISS_DISTANCE calls `onDismiss`. The offset always returns to 0, since the
 * caller may refuse to close.
 */
export const useDragToDismiss = onDismiss => {
    const dragOffset = useSharedValue(0);
    const startYRef = useRef(0);

    const getDistance = event => Math.max(0, event.nativeEvent.pageY - startYRef.current);
    const resetOffset = () => dragOffset.set(withTiming(0, { duration: durationsMs.overlay }));

    const dragHandlers = {
        onStartShouldSetResponder: () => true,
        onResponderGrant: event => {
            startYRef.current = event.nativeEvent.pageY;
        },
        onResponderMove: event => dragOffset.set(getDistance(event)),
        onResponderRelease: event => {
            resetOffset();
            if (getDistance(event) > DISMISS_DISTANCE) {
                onDismiss();
            }
        },
        onResponderTerminationRequest: () => false,
        onResponderTerminate: resetOffset,
    };
    return { dragOffset, dragHandlers };
};
