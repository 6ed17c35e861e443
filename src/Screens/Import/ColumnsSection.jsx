import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../Components/Button";
import { ListCard } from "../../Components/Card";
import { Chip } from "../../Components/Chip";
import { ListRow } from "../../Components/ListRow";
import { Section } from "../../Components/Section";
import { useFormatters } from "../../Hooks/useFormatters";
import { useIsLargeText } from "../../Hooks/useSystemText";
import { readSampleValue } from "../../Services/Import/mapping/readSampleValue";
import { ColumnSheet } from "./ColumnSheet";
import { listMappingFields } from "./mappingFields";

const MAX_SAMPLE_LENGTH = 36;

const FieldMappingRow = ({ table, mapping, field, onPress }) => {
    const { formatDate, formatMoney } = useFormatters();
    const isLargeText = useIsLargeText();
    const columns = mapping.columnMap[field.role] ?? [];
    const isMissing = mapping.missingRoles.includes(field.role);
    const sample = readSampleValue(table, mapping, field);

    const formatSample = ({ text, time, amount }) => {
        if (time !== undefined) {
            return formatDate(time);
        }
        const shortText =
            text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
        return amount === undefined ? shortText : formatMoney(amount);
    };
    const emptyText = isMissing ? "Needed to import" : field.emptyText;
    const columnName =
        field.isMultiple && columns.length > 1
            ? `${columns.length} ${field.role === "fees" ? "fee " : ""}columns`
            : table.headers[columns[0]];
    const chipLabel = columnName ?? (isMissing ? "Choose" : "Not in file");

    return (
        <ListRow
            title={field.label}
            subtitle={sample ? formatSample(sample) : emptyText}
            subtitleTone={isMissing ? "loss" : "secondary"}
            style={styles.row}
            isRightBelow={isLargeText}
            right={
                <Chip
                    label={chipLabel}
                    aria-label={`${field.label} column, ${chipLabel}`}
                    isDropdown
                    isSelected={columns.length > 0}
                    onPress={onPress}
                    style={isLargeText ? styles.chipBelow : styles.chip}
                />
            }
        />
    );
};

export const ColumnsSection = ({ flow, mapping }) => {
    const [openField, setOpenField] = useState(null);
    const [showsAllFields, setShowsAllFields] = useState(false);
    // The choice is ahead of the mapping while that is being worked out.
    const columnMap = flow.choices.columnMap ?? mapping.columnMap;
    const fields = listMappingFields(mapping);
    const shownFields = fields.filter(
        ({ role, isOptional }) => showsAllFields || !isOptional || role in columnMap,
    );
    const canReset = mapping.isRemembered || Boolean(flow.choices.columnMap);

    return (
        <Section
            title="Columns"
            right={
                canReset && (
                    <Button
                        label="Reset"
                        variant="text"
                        onPress={flow.resetMapping}
                        style={styles.resetButton}
                    />
                )
            }
        >
            <ListCard>
                {shownFields.map(field => (
                    <FieldMappingRow
                        key={field.role}
                        table={flow.table}
                        mapping={mapping}
                        field={field}
                        onPress={() => setOpenField(field)}
                    />
                ))}
                {shownFields.length < fields.length && (
                    <Button
                        label="More fields"
                        icon="plus"
                        variant="text"
                        isCompact
                        onPress={() => setShowsAllFields(true)}
                    />
                )}
            </ListCard>
            {openField && (
                <ColumnSheet
                    table={flow.table}
                    field={openField}
                    columns={columnMap[openField.role] ?? []}
                    onChange={columns =>
                        flow.choose({ columnMap: { ...columnMap, [openField.role]: columns } })
                    }
                    onClose={() => setOpenField(null)}
                />
            )}
        </Section>
    );
};

const styles = StyleSheet.create({
    row: { paddingVertical: 6 },
    chip: { maxWidth: "54%" },
    chipBelow: { alignSelf: "flex-start" },
    resetButton: { marginVertical: -12 },
});
