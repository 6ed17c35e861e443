import { keepPreviousData } from "@tanstack/react-query";
import { listChannelNames, listUsedNames } from "../Database/Queries/suggestions";
import { useRecordsQuery } from "./useRecords";

/**
 * Returns the query of the names in use for `field` ("itemName", "customer" or "channel") that
 * contain `text`, most recent first, optionally only from records of `recordType`.
 */
export const useNameSuggestions = (field, { text = "", recordType = null } = {}) =>
    useRecordsQuery(
        ["names", field, text, recordType],
        database =>
            field === "channel"
                ? listChannelNames(database, text)
                : listUsedNames(database, field, { text, recordType }),
        { placeholderData: keepPreviousData },
    );
