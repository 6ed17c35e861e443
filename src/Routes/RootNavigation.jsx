import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";
import { OverlayHost } from "../Components/Overlays/OverlayHost";
import { useTheme } from "../Hooks/useTheme";
import { RootStack } from "./RootStack";

const DOCUMENT_TITLE = { enabled: false };

export const RootNavigation = () => {
    const { colors, isDark } = useTheme();
    const theme = useMemo(() => {
        const baseTheme = isDark ? DarkTheme : DefaultTheme;
        return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
    }, [colors, isDark]);

    return (
        <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
            <OverlayHost>
                <RootStack />
            </OverlayHost>
        </NavigationContainer>
    );
};
