import { formatCount } from "../../Domain/text";

const RELATIVE_DAY_PATTERN = /^(Today|Yesterday)/;

export const TARGET_TILES = {
    local: { icon: "smartphone", tone: "primary" },
    dropbox: { icon: "box", tone: "accent" },
    gdrive: { icon: "hard-drive", tone: "profit" },
    undo: { icon: "rotate-ccw", tone: "warning" },
};

/** Returns "Today, 2:40 PM" or "Fri, Jan 8, 6:12 PM". */
export const formatBackupTime = (time, { formatDay, formatTime }, today) =>
    `${formatDay(time, today)}, ${formatTime(time)}`;

export const describeLastBackup = (time, formatters, today) => {
    const text = formatBackupTime(time, formatters, today);
    return `Last backup ${text.replace(RELATIVE_DAY_PATTERN, day => day.toLowerCase())}`;
};

export const formatFileSize = byteCount =>
    byteCount < 999500
        ? `${Math.round(byteCount / 1000)} KB`
        : `${(byteCount / 1e6).toFixed(1)} MB`;

/** Returns "3 records and 1 item" for one `countName` of a summary, or null when both are 0. */
export const describeDifference = ({ sales, items }, countName) =>
    [
        sales[countName] > 0 && formatCount(sales[countName], "record"),
        items[countName] > 0 && formatCount(items[countName], "item"),
    ]
        .filter(Boolean)
        .join(" and ") || null;
