import { listChannels } from "../../../Database/channelsRepository";
import { getSettings } from "../../../Database/settingsRepository";
import { memoize } from "../../../Domain/memoize";
import { foldText } from "../../../Domain/text";
import { createScheduler } from "../createScheduler";
import { mapLayoutColumns } from "../layouts";
import { SourceRow } from "../SourceRow";
import { isDateText, parseDate } from "../values/parseDate";
import { guessSheetColumns } from "./guessSheetColumns";
import { inferCurrency } from "./inferCurrency";
import { inferDateOrder } from "./inferDateOrder";
import { inferDecimalMark } from "./inferDecimalMark";
import { loadSavedMapping } from "./savedMappings";

const DEFAULT_DATE_ORDER = "dmy";

const SHEET_LAYOUT = { id: "sheet" };

const SHEET_NUMBER_ROLES = [
    "quantity",
    "price",
    "lineTotal",
    "discount",
    "unitCost",
    "lineCost",
    "fees",
    "shipping",
];

/** Fewer negative fees than this are credits; this many, and no positive one, may be a convention. */
const MIN_NEGATIVE_CHARGE_COUNT = 3;

const guessTarget = table => {
    if (table.layout) {
        return table.layout.target ?? "sales";
    }
    const { date, item } = guessSheetColumns(table, "sales");
    const hasDate = date || table.rows[0].some(cell => isDateText(cell.trim()));
    return item && !hasDate ? "items" : "sales";
};

const findMissingRoles = (target, layout, columnMap) => {
    const hasRole = role => columnMap[role]?.length > 0;
    if (target === "items") {
        return hasRole("item") ? [] : ["item"];
    }
    return [
        !hasRole("date") && "date",
        !hasRole("item") && !layout.hasNoItemNames && !layout.hasDefaultTitle && "item",
        !hasRole("price") && !hasRole("lineTotal") && "price",
    ].filter(Boolean);
};

/** The seller's choice wins, then the file's evidence, then the first default that fits the file. */
const selectFormat = (choice, { candidates }, defaults) =>
    choice ??
    (candidates.length === 1 ? candidates[0] : null) ??
    defaults.find(value => value && (candidates.length === 0 || candidates.includes(value))) ??
    null;

/** Returns the fee and shipping roles of a sheet that writes every such amount below zero. */
const findNegativeRoles = async (table, mapping, scheduler) => {
    const counts = { fees: 0, shipping: 0 };
    let roles = Object.keys(counts).filter(role => mapping.columnMap[role]?.length > 0);
    await scheduler.forEach(table.rows, (cells, index) => {
        if (roles.length > 0) {
            const row = new SourceRow(table, mapping, index);
            roles = roles.filter(role => {
                const cents = row.getCents(role);
                counts[role] += cents < 0 ? 1 : 0;
                return cents <= 0;
            });
        }
    });
    const isConvention = roles.some(role => counts[role] >= MIN_NEGATIVE_CHARGE_COUNT);
    return isConvention ? roles : [];
};

/**
 * Decides how to read `table`. `choices` holds what the seller set: `target`, `columnMap`,
 * `dateOrder`, `decimalMark`, `areNegativeChargesCosts`, `isCurrencyAccepted` and
 * `ignoresSavedMapping`, each optional.
 * The import can run when `missingRoles` is empty and every one of `questions` has an `answer`.
 */
export const resolveMapping = async (database, table, choices = {}, options = {}) => {
    const scheduler = createScheduler(options);
    const settings = await getSettings(database);
    const presets = await listChannels(database);
    const lastUsed = choices.ignoresSavedMapping
        ? null
        : await loadSavedMapping(database, table.headers);

    const target = choices.target ?? lastUsed?.target ?? guessTarget(table);
    const saved = lastUsed?.target === target ? lastUsed : null;
    const layout = table.layout && guessTarget(table) === target ? table.layout : SHEET_LAYOUT;
    const isRecognized = layout !== SHEET_LAYOUT;
    const columnMap =
        choices.columnMap ??
        saved?.columnMap ??
        (isRecognized ? mapLayoutColumns(layout, table.headers) : guessSheetColumns(table, target));

    const numberRoles = [...SHEET_NUMBER_ROLES, ...Object.keys(layout.numberColumns ?? {})];
    const numberColumns = [...new Set(numberRoles.flatMap(role => columnMap[role] ?? []))];
    const currency = await inferCurrency({ table, layout, columnMap, settings }, scheduler);
    const dates = await inferDateOrder(table.rows, columnMap.date, scheduler);
    const numbers = await inferDecimalMark(table.rows, numberColumns, scheduler);
    const dateOrder = selectFormat(choices.dateOrder, dates, [
        saved?.dateOrder,
        layout.dateOrder,
        layout.dateOrderByCurrency?.[currency.mainMark],
    ]);
    const decimalMark = selectFormat(choices.decimalMark, numbers, [
        saved?.decimalMark,
        layout.decimalMark,
    ]);

    const presetsByChannel = new Map(presets.map(preset => [foldText(preset.name), preset]));
    const estimatesFees = target === "sales" && !layout.derivesFees && !columnMap.fees?.length;
    const mapping = {
        target,
        layout,
        columnMap,
        isRecognized,
        isRemembered: saved !== null,
        missingRoles: findMissingRoles(target, layout, columnMap),
        dateOrder: dateOrder ?? DEFAULT_DATE_ORDER,
        parseFileDate: memoize(text => parseDate(text, dateOrder ?? DEFAULT_DATE_ORDER)),
        decimalMark: decimalMark ?? ".",
        decimalMarksByColumn: numbers.marksByColumn,
        isDateOrderRelevant: dates.candidates.length > 0,
        isDecimalMarkRelevant: numbers.candidates.length > 0,
        estimatesFees,
        findFeePreset: channel =>
            (estimatesFees && presetsByChannel.get(foldText(channel))) || null,
        isAcceptedCurrency: currency.isAccepted,
    };
    const negativeRoles = isRecognized ? [] : await findNegativeRoles(table, mapping, scheduler);

    const createQuestion = (choiceName, answer, details) => ({ choiceName, answer, ...details });
    const questions = [
        dates.example && createQuestion("dateOrder", dateOrder, dates),
        numbers.example && createQuestion("decimalMark", decimalMark, numbers),
        negativeRoles.length > 0 &&
            createQuestion("areNegativeChargesCosts", choices.areNegativeChargesCosts ?? null),
        currency.isForeign &&
            createQuestion("isCurrencyAccepted", choices.isCurrencyAccepted || null, {
                fileCurrency: currency.mainMark,
                ownCurrency: settings.currencyCode,
            }),
    ].filter(Boolean);

    return {
        ...mapping,
        questions,
        negatedRoles: choices.areNegativeChargesCosts ? negativeRoles : [],
    };
};
