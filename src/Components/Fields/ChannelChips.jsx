import { useState } from "react";
import { foldText } from "../../Domain/text";
import { useNameSuggestions } from "../../Hooks/useSuggestions";
import { Chip, ChipGroup } from "../Chip";
import { NameSheet } from "../Overlays/NameSheet";

const MAX_CHIP_COUNT = 5;

/**
 * The most recent channels as chips, with a sheet for the rest. `value` is a name or null.
 * As a filter (`isFilter`), an "All" chip selects null; otherwise pressing the selected chip does,
 * and a new channel can be added.
 */
export const ChannelChips = ({ value, onChange, isFilter = false }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { data: allNames = [] } = useNameSuggestions("channel");
    const recentNames = allNames.slice(0, MAX_CHIP_COUNT);
    const listedName = value && recentNames.find(name => foldText(name) === foldText(value));
    const names = value && !listedName ? [...recentNames, value] : recentNames;
    const selectedName = listedName || value;
    const options = names.map(name => ({ value: name, label: name }));

    return (
        <>
            <ChipGroup
                label="Channel"
                isScrollable
                options={isFilter ? [{ value: null, label: "All" }, ...options] : options}
                value={selectedName}
                onChange={name => onChange(name === selectedName ? null : name)}
            >
                {(!isFilter || allNames.length > MAX_CHIP_COUNT) && (
                    <Chip
                        icon={isFilter ? "search" : "plus"}
                        label={names.length > 0 ? "Other" : "Add a channel"}
                        onPress={() => setIsSheetOpen(true)}
                    />
                )}
            </ChipGroup>
            {isSheetOpen && (
                <NameSheet
                    title="Channel"
                    field="channel"
                    canAdd={!isFilter}
                    value={selectedName}
                    onChange={onChange}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
};
