import {
    getImportMapping,
    saveImportMapping,
} from "../../../Database/Import/importMappingsRepository";
import { normalizeName } from "../reading/cellText";
import { createOccurrenceCounter, hashText } from "../values/hashText";

/** The column that a failed-rows file adds; such a file keeps the mapping of its original. */
export const PROBLEM_COLUMN = "Import problem";

/** Columns are saved by name, so a mapping survives their reordering. */
const getColumnKeys = headers => headers.map(normalizeName).map(createOccurrenceCounter());

const getHeaderSignature = headers =>
    hashText(
        getColumnKeys(headers.filter(header => header !== PROBLEM_COLUMN))
            .sort()
            .join("|"),
    );

const convertColumns = (columnMap, convertColumn) =>
    Object.fromEntries(
        Object.entries(columnMap).map(([role, columns]) => [role, columns.map(convertColumn)]),
    );

/** Returns the `{target, columnMap, dateOrder, decimalMark}` last used for `headers`, or null. */
export const loadSavedMapping = async (executor, headers) => {
    const saved = await getImportMapping(executor, getHeaderSignature(headers));
    const keys = getColumnKeys(headers);
    return (
        saved && { ...saved, columnMap: convertColumns(saved.columnMap, key => keys.indexOf(key)) }
    );
};

export const saveMapping = (transaction, headers, mapping) => {
    const keys = getColumnKeys(headers);
    return saveImportMapping(transaction, {
        headerSignature: getHeaderSignature(headers),
        target: mapping.target,
        columnMap: convertColumns(mapping.columnMap, index => keys[index]),
        // A format that made no difference was never confirmed, so it must not answer a later file.
        dateOrder: mapping.isDateOrderRelevant ? mapping.dateOrder : null,
        decimalMark: mapping.isDecimalMarkRelevant ? mapping.decimalMark : null,
    });
};
