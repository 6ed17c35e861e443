import { useWindowDimensions } from "react-native";
import { sizes } from "../Config/theme";

/** Returns whether the window is wide enough for two panes. */
export const useIsTablet = () => useWindowDimensions().width >= sizes.tabletWidth;
