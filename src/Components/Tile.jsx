import { StyleSheet, View } from "react-native";
import { sizes } from "../Config/theme";
import { useTheme } from "../Hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const INITIAL_TONES = ["primary", "accent", "warning", "profit"];

/**
 * A tinted square with an `icon` or a short `text`. `tone` is "primary", "accent", "profit",
 * "loss", "warning" or "secondary".
 */
export const Tile = ({
    icon,
    text,
    tone = "primary",
    size = sizes.tile,
    isRound = false,
    style,
}) => {
    const { colors } = useTheme();
    const shape = { minWidth: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
    return (
        <View
            aria-hidden={Boolean(icon)}
            style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }, style]}
        >
            {icon ? (
                <Icon name={icon} tone={tone} size={Math.round(size * 0.48)} />
            ) : (
                <AppText variant="controlStrong" tone={tone} maxFontSizeMultiplier={1.3}>
                    {text}
                </AppText>
            )}
        </View>
    );
};

/** A `Tile` with the first character of `name`. The same name always has the same tone. */
export const InitialTile = ({ name, ...tileProps }) => {
    const characters = [...name.trim()];
    const checksum = characters.reduce((sum, character) => sum + character.codePointAt(0), 0);
    return (
        <View aria-hidden>
            <Tile
                text={characters[0]?.toUpperCase()}
                tone={INITIAL_TONES[checksum % INITIAL_TONES.length]}
                {...tileProps}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: "center", justifyContent: "center", paddingHorizontal: 4 },
});
