import fc from "fast-check";
import { formatCents, sumBy } from "../../src/Services/Import/values/cents";

const ITEMS_HEADER = "Sale Date,Item Name,Quantity,Price,Discount Amount,Order ID,Variations";
const STATEMENT_HEADER = "Date,Type,Title,Info,Amount,Fees & Taxes,Net";

const generateCents = max => fc.integer({ min: 0, max });

const orderArbitrary = fc.record({
    day: fc.integer({ min: 1, max: 20 }),
    lines: fc.array(
        fc.record({
            title: fc.constantFrom("Mug", "Jug", "Bowl"),
            quantity: fc.integer({ min: 1, max: 3 }),
            price: fc.integer({ min: 100, max: 5000 }),
        }),
        { minLength: 1, maxLength: 3 },
    ),
    discount: generateCents(100),
    buyerShipping: generateCents(900),
    tax: generateCents(400),
    // A credit can exceed the order's charges.
    fees: fc.array(fc.integer({ min: -400, max: 200 }), { maxLength: 3 }),
    labels: fc.array(fc.integer({ min: -900, max: 300 }), { maxLength: 2 }),
    refunds: fc.array(fc.integer({ min: -500, max: -1 }), { maxLength: 1 }),
});

const createItemRows = ({ day, lines, discount }, orderId) =>
    lines.map(
        ({ title, quantity, price }, index) =>
            `03/${day}/2025,${title},${quantity},${formatCents(price)},${formatCents(index === 0 ? discount : 0)},${orderId},`,
    );

const createStatementRows = (order, orderId) => {
    const createRow = (type, dayOffset) => cents =>
        `03/${order.day + dayOffset}/2025,${type},${type},Order #${orderId},${formatCents(cents)},,${formatCents(cents)}`;
    const goods = sumBy(order.lines, line => line.quantity * line.price) - order.discount;
    return [
        createRow("Sale", 0)(goods + order.buyerShipping + order.tax),
        createRow("Tax", 0)(-order.tax),
        ...order.fees.map(createRow("Fee", 0)),
        ...order.labels.map(createRow("Shipping", 1)),
        ...order.refunds.map(createRow("Refund", 5)),
    ];
};

/** Generates the `orderItems` and `statement` files of the same few Etsy orders. */
export const etsyShopArbitrary = fc
    .array(orderArbitrary, { minLength: 1, maxLength: 6 })
    .map(orders => {
        const createFile = (header, createRows) =>
            [header, ...orders.flatMap((order, index) => createRows(order, index + 1))].join("\n");
        return {
            orderItems: createFile(ITEMS_HEADER, createItemRows),
            statement: createFile(STATEMENT_HEADER, createStatementRows),
        };
    });
