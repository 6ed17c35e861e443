import { AddCostsScreen } from "./AddCostsScreen";
import { ImportHistoryScreen } from "./ImportHistoryScreen";
import { ImportScreen } from "./ImportScreen";

export const IMPORT_ROUTES = {
    Import: ImportScreen,
    AddCosts: AddCostsScreen,
    ImportHistory: ImportHistoryScreen,
};
