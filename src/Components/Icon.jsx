import { Feather } from "@react-native-vector-icons/feather/static";
import { useTheme } from "../Hooks/useTheme";

/** A decorative Feather icon; the control around it carries the accessibility label. */
export const Icon = ({ name, size = 20, tone = "text", style }) => {
    const { colors } = useTheme();
    return <Feather aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
};
