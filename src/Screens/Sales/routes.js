import { FilteredSalesScreen } from "./FilteredSalesScreen";
import { SalesScreen } from "./SalesScreen";

export const SALES_ROUTES = { Sales: SalesScreen, FilteredSales: FilteredSalesScreen };
