import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../Components/Button";
import { Divider } from "../../Components/Divider";
import { Icon } from "../../Components/Icon";
import { ListRow } from "../../Components/ListRow";
import { SearchSheet } from "../../Components/Overlays/SearchSheet";
import { Sheet } from "../../Components/Overlays/Sheet";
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

/** Ticks the columns that add up to `field`. Those ticked when it opens are listed first. */
const MultipleColumnSheet = ({ table, field, columns, onChange, onClose }) => {
    const [options] = useState(() =>
        listColumnOptions(table).sort(
            (first, second) => columns.includes(second.value) - columns.includes(first.value),
        ),
    );
    const renderOption = ({ value, label, description }, index) => {
        const isChecked = columns.includes(value);
        return (
            <View key={value}>
                {index > 0 && <Divider />}
                <ListRow
                    role="checkbox"
                    aria-checked={isChecked}
                    left={
                        <Icon
                            name={isChecked ? "check-square" : "square"}
                            tone={isChecked ? "primary" : "secondary"}
                        />
                    }
                    title={label}
                    subtitle={description}
                    hasChevron={false}
                    onPress={() =>
                        onChange(
                            isChecked
                                ? columns.filter(other => other !== value)
                                : [...columns, value],
                        )
                    }
                />
            </View>
        );
    };
    return (
        <Sheet
            title={`Columns that add up to ${field.label}`}
            onClose={onClose}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <View>{options.map(renderOption)}</View>
        </Sheet>
    );
};

const SingleColumnSheet = ({ table, field, columns, onChange, onClose }) => (
    <SearchSheet
        title={`Column for ${field.label}`}
        searchLabel="Search columns"
        options={[NO_COLUMN, ...listColumnOptions(table)]}
        value={columns[0] ?? NO_COLUMN.value}
        onSelect={option => onChange(option.value === NO_COLUMN.value ? [] : [option.value])}
        onClose={onClose}
    />
);

export const ColumnSheet = props =>
    props.field.isMultiple ? <MultipleColumnSheet {...props} /> : <SingleColumnSheet {...props} />;
