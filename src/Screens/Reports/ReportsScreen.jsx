import { useState } from "react";
import { Button } from "../../Components/Button";
import { ListCard } from "../../Components/Card";
import { Header } from "../../Components/Header";
import { ListRow } from "../../Components/ListRow";
import { RangeAndFilterSheets } from "../../Components/SalesFilter/RangeAndFilterSheets";
import { SalesFilterChips } from "../../Components/SalesFilter/SalesFilterChips";
import { Screen } from "../../Components/Screen";
import { CALENDAR_PRESETS, findPreset } from "../../Domain/Dates/rangeSelections";
import { describeFilter, EMPTY_FILTER } from "../../Domain/salesView";
import { useRangeSelection } from "../../Hooks/useRangeSelection";
import { useReportFile } from "../../Hooks/useReportFile";
import { FormatSection } from "./FormatSection";
import { ReportMailCard } from "./ReportMail/ReportMailCard";
import { ReportPreviewCard } from "./ReportPreviewCard";
import { ReportSheet } from "./ReportSheet";

export const ReportsScreen = ({ navigation }) => {
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const [format, setFormat] = useState("csv");
    const [openSheet, setOpenSheet] = useState(null);
    const dates = useRangeSelection(CALENDAR_PRESETS[0].selection);
    const { selection, range, label } = dates;
    const reportFile = useReportFile();
    const filterCount = describeFilter(filter).length;

    const createReport = () => reportFile.create({ format, range, filter });

    return (
        <Screen
            header={<Header title="Reports" onBack={navigation.goBack} />}
            footer={<Button label="Create report" icon="file-plus" onPress={createReport} />}
        >
            <ReportPreviewCard title={label} filter={{ ...filter, ...range }} />
            <ListCard>
                <ListRow
                    icon="calendar"
                    title="Dates"
                    value={findPreset(CALENDAR_PRESETS, selection)?.label ?? "Custom"}
                    onPress={() => setOpenSheet("range")}
                />
                <ListRow
                    icon="sliders"
                    title="Filters"
                    value={filterCount > 0 ? `${filterCount} active` : "None"}
                    onPress={() => setOpenSheet("filter")}
                />
            </ListCard>
            <SalesFilterChips filter={filter} onChange={setFilter} />
            <FormatSection format={format} onChange={setFormat} />
            <ReportMailCard />
            <RangeAndFilterSheets
                {...{ openSheet, dates, filter }}
                presets={CALENDAR_PRESETS}
                onChangeFilter={setFilter}
                onClose={() => setOpenSheet(null)}
            />
            {reportFile.status !== "idle" && (
                <ReportSheet reportFile={reportFile} format={format} onRetry={createReport} />
            )}
        </Screen>
    );
};
