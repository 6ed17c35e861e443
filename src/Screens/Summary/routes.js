import { SummaryScreen } from "./SummaryScreen";

export const SUMMARY_ROUTES = { Summary: SummaryScreen };
