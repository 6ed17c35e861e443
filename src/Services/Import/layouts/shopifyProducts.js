import { SKIP_REASONS } from "../reasons";
import { skipRow } from "./rowResults";

const OPTION_ROLES = ["option1", "option2", "option3"];

export const shopifyProducts = {
    id: "shopify-products",
    name: "a Shopify products export",
    target: "items",
    signature: ["handle", "item", "price"],
    textColumns: {
        handle: ["Handle", "URL handle"],
        item: ["Title"],
        sku: ["Variant SKU", "SKU"],
        option1: ["Option1 Value"],
        option2: ["Option2 Value"],
        option3: ["Option3 Value"],
    },
    numberColumns: { price: ["Variant Price", "Price"], unitCost: ["Cost per item"] },
    readGroupKey: row => row.getText("handle") || null,
    /** Names a variant as Shopify's orders export does, so that its sales find this item. */
    readItem: (row, product) => {
        if (row.getText("price") === "") {
            return skipRow(SKIP_REASONS.noPrice);
        }
        const title = product.findRow("item")?.getTitle() ?? "";
        const options = OPTION_ROLES.map(role => row.getText(role)).filter(
            option => option !== "" && option !== "Default Title",
        );
        return { title: title && options.length > 0 ? `${title} - ${options.join(" / ")}` : title };
    },
};
