/** A null member matches any record; "" matches the records that have no such name. */
export const EMPTY_FILTER = { itemName: null, customer: null, channel: null, text: "" };

export const DEFAULT_SORT = { field: "date", isDescending: true };

const NAME_FILTER_LABELS = { itemName: "item", customer: "customer", channel: "channel" };

/** Returns `{member, label}` for each member of `filter` that narrows the records. */
export const describeFilter = filter => {
    const nameFilters = Object.entries(NAME_FILTER_LABELS)
        .filter(([member]) => filter[member] !== null)
        .map(([member, noun]) => ({ member, label: filter[member] || `No ${noun}` }));
    const text = filter.text.trim();
    return text ? [...nameFilters, { member: "text", label: `“${text}”` }] : nameFilters;
};

export const isDefaultSort = sort =>
    sort.field === DEFAULT_SORT.field && sort.isDescending === DEFAULT_SORT.isDescending;
