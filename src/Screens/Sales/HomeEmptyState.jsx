import { AddOrImportButtons } from "../../Components/AddOrImportButtons";
import { Button } from "../../Components/Button";
import { EmptyState } from "../../Components/States/EmptyState";
import { describeFilter, EMPTY_FILTER } from "../../Domain/salesView";
import { useSalesDateSpan } from "../../Hooks/useSalesTotals";
import { useSalesViewStore } from "../../Stores/salesViewStore";

/** Tells an empty database, a filter without a match and an empty period apart. */
export const HomeEmptyState = ({ onAdd }) => {
    const { unit, filter, setView, showPeriod } = useSalesViewStore();
    const { data: dateSpan } = useSalesDateSpan();

    if (!dateSpan) {
        return null;
    }
    if (dateSpan.last === null) {
        return (
            <EmptyState
                isInList
                icon="shopping-bag"
                title="No sales yet"
                message="Add your first sale, or bring in your history from Etsy, eBay, Shopify or a spreadsheet."
            >
                <AddOrImportButtons addLabel="Add" onAdd={onAdd} />
            </EmptyState>
        );
    }
    if (describeFilter(filter).length > 0) {
        return (
            <EmptyState
                isInList
                icon="search"
                title="No match"
                message={`Nothing ${unit === "all" ? "" : `in this ${unit} `}fits your search and filters.`}
            >
                {unit !== "all" && (
                    <Button label="Search all time" onPress={() => setView({ unit: "all" })} />
                )}
                <Button
                    label="Clear filters"
                    variant="tinted"
                    onPress={() => setView({ filter: EMPTY_FILTER })}
                />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            isInList
            icon="calendar"
            title="Nothing in this period"
            message="Add a sale, or go to the latest one you recorded."
        >
            <Button label="Add" icon="plus" onPress={onAdd} />
            <Button
                label="Latest sales"
                variant="tinted"
                onPress={() => showPeriod(unit, new Date(dateSpan.last))}
            />
        </EmptyState>
    );
};
