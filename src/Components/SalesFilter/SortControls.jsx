import { ChipGroup } from "../Chip";
import { SegmentedControl } from "../SegmentedControl";

const BY_SIZE = [
    { value: true, label: "Highest first" },
    { value: false, label: "Lowest first" },
];

/** The first of a field's `directions` is its default. */
const SORT_FIELDS = [
    {
        value: "date",
        label: "Date",
        directions: [
            { value: true, label: "Newest first" },
            { value: false, label: "Oldest first" },
        ],
    },
    {
        value: "item",
        label: "Item",
        directions: [
            { value: false, label: "A to Z" },
            { value: true, label: "Z to A" },
        ],
    },
    { value: "amount", label: "Amount", directions: BY_SIZE },
    { value: "profit", label: "Profit", directions: BY_SIZE },
];

const getDirections = field => SORT_FIELDS.find(option => option.value === field).directions;

export const SortControls = ({ sort, onChange }) => (
    <>
        <ChipGroup
            label="Sort by"
            options={SORT_FIELDS}
            value={sort.field}
            onChange={field => onChange({ field, isDescending: getDirections(field)[0].value })}
        />
        <SegmentedControl
            label="Order"
            options={getDirections(sort.field)}
            value={sort.isDescending}
            onChange={isDescending => onChange({ ...sort, isDescending })}
        />
    </>
);
