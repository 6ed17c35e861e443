import { formatInteger } from "../text";

/** Returns "52%" or "−1,200%" for a whole `percent`. */
export const formatPercent = percent =>
    `${percent < 0 ? "−" : ""}${formatInteger(Math.abs(percent))}%`;
