import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { View } from "react-native";

const NO_POSITION_CORRECTION = { disabled: true };

/**
 * A layout event can arrive after its cell was recycled or removed. FlashList's `onLayout` is bound
 * to an index and throws once `data` is shorter, so the event goes to the current handler, if any.
 */
const Cell = ({ onLayout, ...viewProps }) => {
    const onLayoutRef = useRef(null);

    useLayoutEffect(() => {
        onLayoutRef.current = onLayout;
        return () => {
            onLayoutRef.current = null;
        };
    }, [onLayout]);

    return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
};

/** A `FlashList` whose `data` may shrink at any time. Use it for every virtualized list. */
export const VirtualList = props => (
    <FlashList
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={NO_POSITION_CORRECTION}
        keyboardShouldPersistTaps="handled"
        {...props}
    />
);
