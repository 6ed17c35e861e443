import { useWindowDimensions } from "react-native";
import { useFontScale } from "./useSystemText";

const MIN_REGULAR_WIDTH = 340;

/** Returns whether a small phone or large text leaves too little width for a one-line row. */
export const useIsNarrow = () => {
    const { width } = useWindowDimensions();
    const fontScale = useFontScale();
    return width / fontScale < MIN_REGULAR_WIDTH;
};
