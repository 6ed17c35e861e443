import { UserFacingError } from "../src/Domain/errors";
import { resolveMapping } from "../src/Services/Import/mapping/resolveMapping";
import { readImportFile } from "../src/Services/Import/reading/readImportFile";
import { runImport } from "../src/Services/Import/runImport";

const QUESTION_MESSAGES = {
    dateOrder: ({ example }) => `The date ${example} can be read in more than one order.`,
    decimalMark: ({ example }) => `The number ${example} can be read with either decimal mark.`,
    areNegativeChargesCosts: () => "Every fee or shipping amount is below 0: costs or credits?",
    isCurrencyAccepted: ({ fileCurrency, ownCurrency }) =>
        `The file is in a different currency (${fileCurrency}) than the database (${ownCurrency}).`,
};

/** Throws unless `mapping` can run. The error's `code` is "missing-columns" or the open choice. */
export const assertMappingComplete = ({ missingRoles, questions }) => {
    if (missingRoles.length > 0) {
        throw new UserFacingError(
            "missing-columns",
            `No column was found for: ${missingRoles.join(", ")}. Name those columns in the header.`,
        );
    }
    const question = questions.find(({ answer }) => answer === null);
    if (question) {
        const { choiceName } = question;
        throw new UserFacingError(choiceName, QUESTION_MESSAGES[choiceName](question));
    }
};

/**
 * Imports `file` (`{name, size, path}`) without a screen: by the automatic mapping and `choices`, as
 * in `resolveMapping`. Where the mapping step would ask, it throws. Returns the `runImport` result.
 */
export const importFile = async ({ database, files }, file, { choices, ...options } = {}) => {
    const table = await readImportFile(files, file, options);
    const mapping = await resolveMapping(database, table, choices, options);
    assertMappingComplete(mapping);
    return runImport(database, { table, mapping, ...options });
};
