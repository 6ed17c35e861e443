import { keepPreviousData } from "@tanstack/react-query";
import { nanoid } from "nanoid";
import { useState } from "react";
import { findTypedOverlaps } from "../Services/Import/findTypedOverlaps";
import { resolveMapping } from "../Services/Import/mapping/resolveMapping";
import { readImportFile } from "../Services/Import/reading/readImportFile";
import { runImport } from "../Services/Import/runImport";
import { shareFailedRows } from "../Services/Import/shareFailedRows";
import { showErrorToast } from "../Stores/toastStore";
import { useCancellableTask } from "./useCancellableTask";
import { useRecordsQuery } from "./useRecords";
import { usePlatform, useServices } from "./useServices";

export const IMPORT_STEPS = ["pick", "preview", "mapping", "result"];

const INITIAL_STATE = { step: "pick", table: null, choices: {}, overlaps: null, result: null };

/** Holds one pass through the import steps: the file, the seller's choices and the result. */
export const useImportFlow = () => {
    const platform = usePlatform();
    const { database, externalFlows } = useServices();
    const task = useCancellableTask();
    const [state, setState] = useState(INITIAL_STATE);
    const { step, table, tableId, choices } = state;
    const updateState = changes => setState(previous => ({ ...previous, ...changes }));

    const mappingQuery = useRecordsQuery(
        ["importMapping", tableId, choices],
        () => resolveMapping(database, table, choices),
        {
            enabled: (step === "preview" || step === "mapping") && !task.current,
            placeholderData: (data, query) =>
                query?.queryKey.includes(tableId) ? keepPreviousData(data) : undefined,
            structuralSharing: false,
            gcTime: 0,
        },
    );
    const mapping = mappingQuery.data;

    const readFile = async (file, options) => {
        try {
            const newTable = await readImportFile(platform.files, file, options);
            setState({ ...INITIAL_STATE, step: "preview", table: newTable, tableId: nanoid() });
        } finally {
            await platform.files.remove(file.path);
        }
    };

    const pickFile = async () => {
        const file = await task.run("pick", () =>
            externalFlows.run(() => platform.filePicker.pickFile()),
        );
        if (file) {
            await task.run("read", options => readFile(file, options));
        }
    };

    const importRows = replacedSaleIds => {
        updateState({ overlaps: null });
        return task.run("import", async options => {
            const result = await runImport(database, {
                table,
                mapping,
                replacedSaleIds,
                ...options,
            });
            updateState({ step: "result", result: { ...result, mapping } });
        });
    };

    /** Imports at once, unless typed sales may be in the file too; then `overlaps` lists them. */
    const startImport = async () => {
        const overlaps = await task.run("import", ({ signal }) =>
            findTypedOverlaps(database, { table, mapping, signal }),
        );
        if (overlaps?.length === 0) {
            await importRows([]);
        } else if (overlaps) {
            updateState({ overlaps });
        }
    };

    const showStep = nextStep => {
        task.clearError();
        setState(previous =>
            nextStep === "pick" ? INITIAL_STATE : { ...previous, step: nextStep },
        );
    };

    return {
        ...state,
        task,
        mappingQuery,
        pickFile,
        showStep,
        startImport,
        importRows,
        closeOverlaps: () => updateState({ overlaps: null }),
        choose: changes =>
            setState(previous => ({ ...previous, choices: { ...previous.choices, ...changes } })),
        /** Columns belong to one target, so they are guessed anew. */
        chooseTarget: target => updateState({ choices: { target } }),
        resetMapping: () =>
            updateState({ choices: { target: mapping.target, ignoresSavedMapping: true } }),
        shareFailures: () =>
            externalFlows
                .run(() => shareFailedRows(platform, table, state.result.failures))
                .catch(showErrorToast),
    };
};
