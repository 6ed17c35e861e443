import { useColorScheme } from "react-native";
import { darkColors, lightColors } from "../Config/theme";

const lightTheme = { isDark: false, colors: lightColors };
const darkTheme = { isDark: true, colors: darkColors };

/** Returns `{colors, isDark}` for the device's color scheme. */
export const useTheme = () => (useColorScheme() === "dark" ? darkTheme : lightTheme);
