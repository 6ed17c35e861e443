import { normalizeName, readCellText } from "../reading/cellText";
import { isDateText } from "../values/parseDate";

const SAMPLE_ROW_COUNT = 20;

/** Builds the matchers of a role, best first: exact names, then patterns on the normalized name. */
const defineMatchers = (names, ...patterns) => [
    ...names.split(",").map(name => new RegExp(`^${normalizeName(name)}$`)),
    ...patterns,
];

const ITEM = defineMatchers(
    "item name,item,product name,product,item title,title,listing title,item description," +
        "item sold,artikel,produkt,article,produit,producto,artículo,description,beschreibung," +
        "bezeichnung,service,listing,name",
    /^(item|product|listing).*(name|title|description)/,
);
const SKU = defineMatchers(
    "sku,item sku,product sku,custom label,item code,product code,artikelnummer",
);
const UNIT_COST = defineMatchers(
    "unit cost,cost per unit,cost per item,cost each,item cost,cost,default cost,cost price," +
        "purchase price,purchase cost,buy price,buy cost,bought for,price paid,cog,cost of goods," +
        "cogs,cost of goods sold,product cost,material cost,materials,einkaufspreis,kosten,coût," +
        "prix d'achat,coste,costo",
    /^(unitcost|costper|purchaseprice|costofitem|mycost|yourcost)/,
);
const PRICE = defineMatchers(
    "unit price,price per unit,price per item,price each,sale price,sales price,sold price," +
        "price sold,selling price,sell price,sold for,item price,price,default price,retail price," +
        "rate,einzelpreis,verkaufspreis,preis,prix unitaire,prix,precio",
    /^(unitprice|priceper|sal(e|es)price|sellingprice|soldprice)/,
);

// Roles claim columns in this order, so "Shipping fee" is shipping before it can be a fee.
const SALES_MATCHERS = {
    date: defineMatchers(
        "sale date,date sold,sold date,date of sale,sales date,order date," +
            "transaction date,verkaufsdatum,date,datum,fecha,data,date time,timestamp,day",
        /^(?=.*(sold|sale|order|vente|venta))(?=.*(date|datum|fecha))/,
        /^(?!.*(purchase|bought|buy|list|ship|due|birth|update|acquired)).*(date|datum|createdat)/,
    ),
    time: defineMatchers("time,sale time,time sold,time of sale,uhrzeit"),
    item: ITEM,
    sku: SKU,
    quantity: defineMatchers(
        "quantity sold,qty sold,units sold,quantity,qty,units,number sold,count,pieces,pcs," +
            "menge,anzahl,quantité,cantidad",
        /^(qty|quantity)/,
    ),
    price: PRICE,
    lineTotal: defineMatchers(
        "line total,item total,subtotal,net sales,revenue,total price,sale amount,sales amount," +
            "total sales,total sale,total revenue,gross sales,total amount,total,amount,sales,sale," +
            "gross,income,umsatz,betrag,gesamt,summe,montant,importe",
    ),
    discount: defineMatchers("discount,discount amount,discounts,rabatt"),
    unitCost: UNIT_COST,
    lineCost: defineMatchers("total cost,line cost,total cogs,cost total"),
    shipping: defineMatchers(
        "shipping cost,shipping costs,actual shipping,postage cost,label cost,shipping label," +
            "shipping,postage,shipping fee,shipping fees,delivery cost,delivery,delivery fee," +
            "versand,versandkosten,porto,livraison,frais de port,envío",
        /^(?!.*(buyer|charged|income|collected|received))(shipping|postage|ship).*(cost|paid|expense)/,
    ),
    customer: defineMatchers(
        "customer,customer name,buyer,buyer name,client,client name,sold to,kunde,käufer,cliente,name",
    ),
    channel: defineMatchers(
        "channel,sales channel,platform,marketplace,sold on,sold via,sold at,venue,site,store,kanal,canal",
    ),
    orderId: defineMatchers(
        "order id,order number,order no,order,invoice number,invoice no,invoice,bestellnummer",
    ),
    note: defineMatchers("note,notes,comment,comments,memo,remarks,notiz,bemerkung"),
    type: defineMatchers("type,record type,transaction type"),
    status: defineMatchers("status,order status"),
    currency: defineMatchers("currency,currency code,währung,devise"),
    exchangeRate: defineMatchers("exchange rate"),
};

const ITEMS_MATCHERS = { item: ITEM, sku: SKU, price: PRICE, unitCost: UNIT_COST };

const TOTAL_FEES_PATTERN = /^(totalfees?|fees?total)$/;
const FEE_PATTERN = /\bfees?\b|fees?$|commission|gebühr|provision|\bfrais\b|comisi/i;
const NOT_FEE_PATTERN = /%|percent|\brate\b|buyer|after|before|profit|coffee|toffee/i;
const COGS_PATTERN = /^(cogs|costofgoodssold)$/;

/** Drops a unit from a name such as "Price (EUR)" or "Cost USD". */
const removeUnit = header => header.replace(/\s*[([].*[)\]]\s*$|[\s_](USD|EUR|GBP|CAD|AUD)$/i, "");

const guessFeeColumns = (headers, keys) => {
    const totalIndex = keys.findIndex(key => TOTAL_FEES_PATTERN.test(key));
    const isFee = index => {
        const name = removeUnit(headers[index]).replaceAll("_", " ").trim();
        return (
            keys[index] !== "" && FEE_PATTERN.test(name) && !NOT_FEE_PATTERN.test(headers[index])
        );
    };
    return totalIndex === -1 ? [...keys.keys()].filter(isFee) : [totalIndex];
};

/** "Sold on" may name a date or a marketplace, and "Sold" a date or a number; the values tell. */
const findSoldDateColumn = (keys, sampleRows) =>
    keys.findIndex(
        (key, index) =>
            /^sold(on|at)?$/.test(key) &&
            sampleRows.some(cells => isDateText(readCellText(cells[index]))),
    );

/** Returns `{role: column indexes}` for the common column names among `headers`. */
export const guessSheetColumns = ({ headers, rows = [] }, target) => {
    // A percentage is no amount. A claimed column's key is cleared.
    const keys = headers.map(header =>
        header.includes("%") ? "" : normalizeName(removeUnit(header)),
    );
    const columnMap = {};
    const soldDateIndex = findSoldDateColumn(keys, rows.slice(0, SAMPLE_ROW_COUNT));
    if (soldDateIndex !== -1) {
        keys[soldDateIndex] = normalizeName("Sale date");
    }
    const matchersByRole = target === "items" ? ITEMS_MATCHERS : SALES_MATCHERS;
    for (const [role, matchers] of Object.entries(matchersByRole)) {
        const matcher = matchers.find(pattern => keys.some(key => pattern.test(key)));
        if (matcher) {
            const index = keys.findIndex(key => matcher.test(key));
            columnMap[role] = [index];
            keys[index] = "";
        }
    }
    if (target === "items") {
        return columnMap;
    }
    const fees = guessFeeColumns(headers, keys);
    if (fees.length > 0) {
        columnMap.fees = fees;
    }
    // Beside a line total and no price per unit, the cost of goods sold is the line's too.
    const { unitCost, ...otherColumns } = columnMap;
    const isLineCost =
        !columnMap.price && COGS_PATTERN.test(normalizeName(headers[unitCost] ?? ""));
    return isLineCost ? { lineCost: unitCost, ...otherColumns } : columnMap;
};
