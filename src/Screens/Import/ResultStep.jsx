import { useNavigation } from "@react-navigation/native";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { Button } from "../../Components/Button";
import { ButtonRow } from "../../Components/ButtonRow";
import { Screen } from "../../Components/Screen";
import { useUndoImport } from "../../Hooks/useImportHistory";
import { useSalesViewStore } from "../../Stores/salesViewStore";
import { ResultBanners } from "./ResultBanners";
import { ResultCard } from "./ResultCard";
import { FailedRowsSection, SkippedRowsSection } from "./RowOutcomes";

/** Returns the shortest period unit that holds all of the imported sales. */
const choosePeriodUnit = ({ firstSoldAt, lastSoldAt }) => {
    if (!firstSoldAt || !isSameYear(firstSoldAt, lastSoldAt)) {
        return "all";
    }
    return isSameMonth(firstSoldAt, lastSoldAt) ? "month" : "year";
};

export const ResultStep = ({ flow, header }) => {
    const navigation = useNavigation();
    const { table, result } = flow;
    const { layout, columnMap } = result.mapping;
    const { requestUndo, isUndoing } = useUndoImport(() => flow.showStep("pick"));

    const pickAnotherFile = () => {
        flow.showStep("pick");
        flow.pickFile();
    };

    const showSales = () => {
        useSalesViewStore
            .getState()
            .showPeriod(
                choosePeriodUnit(result),
                result.lastSoldAt && new Date(result.lastSoldAt).getTime(),
            );
        navigation.popTo("Sales");
    };

    const footer = (
        <ButtonRow isLastDominant>
            {result.canUndo ? (
                <Button
                    label="Undo import"
                    variant="tinted"
                    isLoading={isUndoing}
                    onPress={() => requestUndo(result)}
                />
            ) : (
                <Button
                    label="Back"
                    aria-label="Back to the columns"
                    variant="tinted"
                    onPress={() => flow.showStep("mapping")}
                />
            )}
            {result.target === "items" ? (
                <Button label="View items" onPress={() => navigation.popTo("Items")} />
            ) : (
                <Button label="View sales" onPress={showSales} />
            )}
        </ButtonRow>
    );

    return (
        <Screen header={header} footer={footer}>
            <ResultCard result={result} />
            <ResultBanners result={result} layout={layout} />
            {result.failedCount > 0 && (
                <FailedRowsSection failures={result.failures} onShare={flow.shareFailures} />
            )}
            {result.skippedCount > 0 && (
                <SkippedRowsSection
                    skippedRows={result.skippedRows}
                    table={table}
                    columnMap={columnMap}
                />
            )}
            <Button
                label="Import another file"
                icon="file-plus"
                variant="text"
                isCompact
                isDisabled={isUndoing}
                onPress={pickAnotherFile}
            />
        </Screen>
    );
};
