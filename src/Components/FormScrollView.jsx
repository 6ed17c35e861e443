import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";
import { spacing } from "../Config/theme";

/** Leaves room for the error or hint below the input. */
const MARGIN_BELOW_INPUT = spacing.xl + spacing.sm;

/**
 * A `ScrollView` inside a `KeyboardAvoider`. When the keyboard opens it scrolls to the focused
 * input, which iOS would leave below the shortened viewport.
 */
export const FormScrollView = ({ onLayout, ...props }) => {
    const scrollRef = useRef(null);
    const offsetRef = useRef(0);
    const viewportHeightRef = useRef(0);

    useEffect(() => {
        const scrollToInput = (x, y, width, height) => {
            const minOffset = y + height + MARGIN_BELOW_INPUT - viewportHeightRef.current;
            if (offsetRef.current < minOffset) {
                scrollRef.current.scrollTo({ y: Math.min(y, minOffset) });
            }
        };
        // `measureLayout` does not call back for an input outside this scroll view.
        const subscription = Keyboard.addListener("keyboardDidShow", () =>
            TextInput.State.currentlyFocusedInput()?.measureLayout(
                scrollRef.current.getInnerViewRef(),
                scrollToInput,
            ),
        );
        return () => subscription.remove();
    }, []);

    const handleLayout = event => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        onLayout?.(event);
    };

    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={event => (offsetRef.current = event.nativeEvent.contentOffset.y)}
            onLayout={handleLayout}
            {...props}
        />
    );
};
