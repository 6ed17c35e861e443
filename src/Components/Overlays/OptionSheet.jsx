import { View } from "react-native";
import { Divider } from "../Divider";
import { OptionRow } from "../OptionRow";
import { Sheet } from "./Sheet";

/**
 * A sheet with a short list of `options` (`{value, label, description?, detail?, icon?}`).
 * A choice calls `onClose`, then `onSelect(option)`. `children` show below the list.
 */
export const OptionSheet = ({ options, value, onSelect, onClose, children, ...sheetProps }) => (
    <Sheet onClose={onClose} {...sheetProps}>
        <View role="radiogroup">
            {options.map((option, index) => (
                <View key={String(option.value)}>
                    {index > 0 && <Divider />}
                    <OptionRow
                        option={option}
                        isSelected={option.value === value}
                        onPress={() => {
                            onClose();
                            onSelect(option);
                        }}
                    />
                </View>
            ))}
        </View>
        {children}
    </Sheet>
);
