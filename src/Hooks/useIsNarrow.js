import { useWindowDimensions } from "react-native";
import { sizes } from "../Config/theme";
import { useFontScale } from "./useSystemText";

const MIN_REGULAR_WIDTH = 340;

/** Returns whether a small phone or large text leaves too little width for a one-line row. */
export const useIsNarrow = () => {
    const { width } = useWindowDimensions();
    const fontScale = useFontScale();
    return Math.min(width, sizes.readableWidth) / fontScale < MIN_REGULAR_WIDTH;
};
