import { useState } from "react";
import { DEFAULT_SORT, EMPTY_FILTER } from "../../Domain/salesView";
import { formatCount } from "../../Domain/text";
import { useDebouncedValue } from "../../Hooks/useDebouncedValue";
import { useSalesTotals } from "../../Hooks/useSalesTotals";
import { Button } from "../Button";
import { ChannelChips } from "../Fields/ChannelChips";
import { FieldRow } from "../Fields/FieldRow";
import { NameField } from "../Fields/NameField";
import { TextField } from "../Fields/TextField";
import { Sheet } from "../Overlays/Sheet";
import { SortControls } from "./SortControls";

const NAME_FIELDS = { itemName: "Item", customer: "Customer" };

/**
 * Edits a `filter`, and a `sort` when one is given, then calls `onApply({filter, sort})`. It is open
 * while mounted. Its button counts the matching records within `range`.
 */
export const SalesFilterSheet = ({ filter, sort, range, onApply, onClose }) => {
    const [draftFilter, setDraftFilter] = useState(filter);
    const [draftSort, setDraftSort] = useState(sort);
    const text = useDebouncedValue(draftFilter.text);
    const { data: totals } = useSalesTotals({ ...draftFilter, text, ...range });

    const changeFilter = changes => setDraftFilter(current => ({ ...current, ...changes }));
    const resetDraft = () => {
        setDraftFilter(EMPTY_FILTER);
        setDraftSort(sort && DEFAULT_SORT);
    };
    const applyDraft = () => {
        onClose();
        onApply({ filter: draftFilter, sort: draftSort });
    };

    return (
        <Sheet
            title={sort ? "Sort and filter" : "Filter"}
            action={{ label: "Reset", onPress: resetDraft }}
            onClose={onClose}
            footer={
                <Button
                    label={totals ? `Show ${formatCount(totals.recordCount, "record")}` : "Show"}
                    onPress={applyDraft}
                />
            }
        >
            {sort && <SortControls sort={draftSort} onChange={setDraftSort} />}
            <ChannelChips
                isFilter
                value={draftFilter.channel}
                onChange={channel => changeFilter({ channel })}
            />
            <FieldRow>
                {Object.entries(NAME_FIELDS).map(([field, label]) => (
                    <NameField
                        key={field}
                        label={label}
                        placeholder="Any"
                        value={draftFilter[field]}
                        onChange={name => changeFilter({ [field]: name })}
                        sheet={{ field, clearLabel: "Any" }}
                    />
                ))}
            </FieldRow>
            <TextField
                label="Contains text"
                placeholder="Item, customer, note or order"
                autoCapitalize="none"
                autoCorrect={false}
                value={draftFilter.text}
                onChange={typedText => changeFilter({ text: typedText })}
            />
        </Sheet>
    );
};
