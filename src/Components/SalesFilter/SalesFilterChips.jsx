import { describeFilter, EMPTY_FILTER } from "../../Domain/salesView";
import { Chip, ChipGroup } from "../Chip";

/** The active members of `filter` as removable chips; nothing when none is active. */
export const SalesFilterChips = ({ filter, onChange }) => {
    const activeMembers = describeFilter(filter);
    return activeMembers.length === 0 ? null : (
        <ChipGroup>
            {activeMembers.map(({ member, label }) => (
                <Chip
                    key={member}
                    label={label}
                    onRemove={() => onChange({ ...filter, [member]: EMPTY_FILTER[member] })}
                />
            ))}
        </ChipGroup>
    );
};
