import { View } from "react-native";
import { Button } from "../../Components/Button";
import { Divider } from "../../Components/Divider";
import { OptionRow } from "../../Components/OptionRow";
import { SearchSheet } from "../../Components/SearchSheet";
import { Sheet } from "../../Components/Sheet";
import { readCellText } from "../../Services/Import/reading/cellText";
import { PREVIEW_ROW_COUNT } from "./PreviewTable";

const NO_COLUMN = { value: -1, label: "Not in file" };
const MAX_EXAMPLE_LENGTH = 40;

const listColumnOptions = ({ headers, rows }) =>
    headers.map((label, index) => {
        const texts = rows.slice(0, PREVIEW_ROW_COUNT).map(cells => readCellText(cells[index]));
        const example = texts.find(Boolean)?.split("\n")[0].slice(0, MAX_EXAMPLE_LENGTH);
        return { value: index, label, description: example };
    });

/** Picks the column of `field`, or the columns that add up to it. */
export const ColumnSheet = ({ table, field, columns, onChange, onClose }) => {
    const options = listColumnOptions(table);
    if (!field.isMultiple) {
        return (
            <SearchSheet
                title={`Column for ${field.label}`}
                searchLabel="Search columns"
                options={[NO_COLUMN, ...options]}
                value={columns[0] ?? NO_COLUMN.value}
                onSelect={option =>
                    onChange(option.value === NO_COLUMN.value ? [] : [option.value])
                }
                onClose={onClose}
            />
        );
    }
    const toggleColumn = index =>
        onChange(
            columns.includes(index)
                ? columns.filter(other => other !== index)
                : [...columns, index],
        );
    return (
        <Sheet
            title={`Columns that add up to ${field.label}`}
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <View>
                {options.map(option => (
                    <View key={option.value}>
                        {option.value > 0 && <Divider />}
                        <OptionRow
                            role="checkbox"
                            option={option}
                            isSelected={columns.includes(option.value)}
                            onPress={() => toggleColumn(option.value)}
                        />
                    </View>
                ))}
            </View>
        </Sheet>
    );
};
