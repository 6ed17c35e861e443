import { useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_FONT_SCALE, typography } from "../Config/theme";
import { useFontScale } from "../Hooks/useSystemText";
import { AppText } from "./AppText";
import { estimateFigureWidth } from "./estimateFigureWidth";

const FLEX_ALIGNMENTS = { left: "flex-start", center: "center", right: "flex-end" };

/** A hidden container has no width, and layout rounding can take up to a point. */
const calculateScale = (containerWidth, naturalWidth) =>
    containerWidth > 0 && containerWidth < naturalWidth - 1 ? containerWidth / naturalWidth : 1;

/**
 * One line of text that shrinks to the available width instead of wrapping or truncating.
 * `children` is a string or number; `style` applies to the container.
 * The natural width is computed, not measured, so a figure that fits renders once.
 */
export const FigureText = ({
    children,
    variant = "amount",
    align = "left",
    maxFontScale = MAX_FONT_SCALE,
    style,
    ...textProps
}) => {
    const fontScale = useFontScale();
    const containerRef = useRef(null);
    const [scale, setScale] = useState(1);
    const { fontSize } = typography[variant];
    const scaledFontSize = fontSize * Math.min(fontScale, maxFontScale);
    const naturalWidth = estimateFigureWidth(String(children), scaledFontSize);

    // `onLayout` is silent when the text changes inside a container of fixed width.
    useLayoutEffect(() => {
        containerRef.current?.measure((x, y, width) =>
            setScale(calculateScale(width, naturalWidth)),
        );
    }, [naturalWidth]);

    return (
        <View
            ref={containerRef}
            onLayout={event =>
                setScale(calculateScale(event.nativeEvent.layout.width, naturalWidth))
            }
            style={[styles.container, { alignItems: FLEX_ALIGNMENTS[align] }, style]}
        >
            <AppText
                variant={variant}
                align={align}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale}
                style={{ width: naturalWidth, fontSize: fontSize * scale }}
                {...textProps}
            >
                {children}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { flexShrink: 1, maxWidth: "100%" },
});
