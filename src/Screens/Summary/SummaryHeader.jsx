import { Header } from "../../Components/Header";
import { PeriodStepper } from "../../Components/PeriodStepper";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { shiftSelection } from "../../Domain/Dates/rangeSelections";

const UNIT_OPTIONS = [
    { value: "week", label: "Week" },
    { value: "month", label: "Month" },
    { value: "year", label: "Year" },
];

/** The grouping, the range and the filter button. `dates` is the result of `useRangeSelection`. */
export const SummaryHeader = ({
    unit,
    dates,
    isFiltered,
    onBack,
    onChangeUnit,
    onOpenDates,
    onOpenFilter,
}) => {
    const { selection, setSelection, label } = dates;
    const actions = [
        { icon: "calendar", label: "Dates", onPress: onOpenDates },
        { icon: "sliders", label: "Filter", hasBadge: isFiltered, onPress: onOpenFilter },
    ];

    const createStepHandler = direction =>
        selection.periodCount
            ? () => setSelection(shiftSelection(selection, direction))
            : undefined;

    return (
        <Header title="Summary" onBack={onBack} actions={actions}>
            <SegmentedControl
                label="Group by"
                options={UNIT_OPTIONS}
                value={unit}
                onChange={onChangeUnit}
                isOnHeader
            />
            <PeriodStepper
                label={label}
                labelHint="Change dates"
                onPrevious={createStepHandler(-1)}
                onNext={createStepHandler(1)}
                onPressLabel={onOpenDates}
            />
        </Header>
    );
};
