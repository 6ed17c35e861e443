import { ReportMailScreen } from "./ReportMail/ReportMailScreen";
import { ReportsScreen } from "./ReportsScreen";

export const REPORTS_ROUTES = { Reports: ReportsScreen, ReportMail: ReportMailScreen };
