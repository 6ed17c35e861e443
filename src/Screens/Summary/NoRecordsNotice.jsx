import { useNavigation } from "@react-navigation/native";
import { useSalesDateSpan } from "../../Hooks/useSalesTotals";
import { ChartNotice } from "./ChartNotice";

/** Tells an empty database, a filter without a match and an empty range apart. */
export const NoRecordsNotice = ({ isFiltered, onClearFilter, onShowAllTime }) => {
    const navigation = useNavigation();
    const { data: dateSpan } = useSalesDateSpan();

    if (!dateSpan) {
        return null;
    }
    if (dateSpan.last === null) {
        return (
            <ChartNotice
                icon="bar-chart-2"
                title="No sales yet"
                message="Your trend shows here from the first sale."
                actionLabel="Add a sale"
                onAction={() => navigation.navigate("Editor")}
            />
        );
    }
    return isFiltered ? (
        <ChartNotice
            icon="search"
            title="No match"
            message="Nothing in these dates fits your filters."
            actionLabel="Clear filters"
            onAction={onClearFilter}
        />
    ) : (
        <ChartNotice
            icon="calendar"
            title="Nothing in these dates"
            message="Your records are from other dates."
            actionLabel="Show all time"
            onAction={onShowAllTime}
        />
    );
};
