import { createContext, useContext } from "react";
import { Text, TextInput, useWindowDimensions } from "react-native";
import { LARGE_FONT_SCALE, MAX_FONT_SCALE } from "../Config/theme";

/**
 * The components that follow the system's text size. An entry point can provide stand-ins, with the
 * `fontScale` that they apply in place of the window's.
 */
export const SystemTextContext = createContext({ Text, TextInput });

export const useSystemText = () => useContext(SystemTextContext);

/** Returns the factor by which text is enlarged, for layouts that must grow with it. */
export const useFontScale = () => {
    const dimensions = useWindowDimensions();
    const { fontScale = dimensions.fontScale } = useSystemText();
    return Math.min(fontScale, MAX_FONT_SCALE);
};

/** Returns whether text needs a row's whole width, so that figures go below it and tiles go away. */
export const useIsLargeText = () => useFontScale() >= LARGE_FONT_SCALE;
