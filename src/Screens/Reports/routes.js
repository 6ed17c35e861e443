import { ReportsScreen } from "./ReportsScreen";

export const REPORTS_ROUTES = { Reports: ReportsScreen };
