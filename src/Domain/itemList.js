import { Decimal } from "./Money/money";
import { foldText } from "./text";

const compareDescending = field => (first, second) => new Decimal(second[field]).cmp(first[field]);

/** Returns the `items` whose name or SKU contains `searchText`, archived ones included. */
export const searchItems = (items, searchText) => {
    const searchKey = foldText(searchText.trim());
    return items.filter(item => foldText(`${item.name}\n${item.sku ?? ""}`).includes(searchKey));
};

/** `items` come in name order. `sortField` is "name", "profit" or "unitsSold", highest first. */
export const sortItems = (items, sortField) =>
    sortField === "name" ? items : [...items].sort(compareDescending(sortField));
