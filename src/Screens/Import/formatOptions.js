export const DATE_ORDER_OPTIONS = [
    { value: "mdy", label: "Month first", description: "12/31/2025" },
    { value: "dmy", label: "Day first", description: "31/12/2025" },
    { value: "ymd", label: "Year first", description: "25/12/31" },
];

export const DECIMAL_MARK_OPTIONS = [
    { value: ".", label: "1,234.56", description: "A point before the cents" },
    { value: ",", label: "1.234,56", description: "A comma before the cents" },
];

export const findOptionLabel = (options, value) =>
    options.find(option => option.value === value).label;
