import { SourceRow } from "./SourceRow";

/** The rows of one order or product. Exports often fill a group's shared cells on one row only. */
class RowGroup {
    constructor(orderId, key) {
        this.orderId = orderId;
        this.key = key;
        this.rows = [];
        this.rowsByRole = null;
    }

    /** Returns the first row that has a value for `role`, or undefined. */
    findRow(role) {
        this.rowsByRole ??= new Map();
        if (!this.rowsByRole.has(role)) {
            this.rowsByRole.set(
                role,
                this.rows.find(row => row.getText(role) !== ""),
            );
        }
        return this.rowsByRole.get(role);
    }

    getText(role) {
        return this.findRow(role)?.getText(role) ?? "";
    }
}

/** Groups the table's rows by order id or the layout's own key. A row with neither is alone. */
export const groupRows = async (table, mapping, scheduler) => {
    const { readOrderId = row => row.getOrderId(), readGroupKey } = mapping.layout;
    const groups = [];
    const groupsByKey = new Map();
    await scheduler.forEach(table.rows, (cells, index) => {
        const row = new SourceRow(table, mapping, index);
        const orderId = readOrderId(row);
        const key = orderId ?? readGroupKey?.(row) ?? null;
        let group = groupsByKey.get(key);
        if (!group) {
            group = new RowGroup(orderId, key);
            groups.push(group);
            if (key !== null) {
                groupsByKey.set(key, group);
            }
        }
        group.rows.push(row);
    });
    return groups;
};
