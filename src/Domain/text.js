const ASCII_PATTERN = /^[ -~]*$/;

export const isAscii = text => ASCII_PATTERN.test(text);

/**
 * Returns the key by which names are compared, searched and sorted. SQLite folds only ASCII, so
 * keys are folded here and stored. ASCII skips `normalize`, which is a native call on Android.
 */
export const foldText = text => {
    const normalized = isAscii(text) ? text : text.normalize("NFC");
    return normalized.toLowerCase();
};

/** Trims `text` and removes NUL characters, at which the phone's SQLite driver cuts a value. */
export const cleanText = text => text.replaceAll("\0", "").trim();

/** Like `cleanText`, but returns null for an empty or missing value. */
export const cleanOptionalText = text => cleanText(text ?? "") || null;

/** Inserts thousands separators into a string of digits. */
export const groupDigits = digits => digits.replace(/\B(?=(\d{3})+$)/g, ",");

/** Returns "1,200" for a whole `number`. */
export const formatInteger = number => groupDigits(String(number));

/** Returns "1 sale" or "1,200 sales". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** Returns `names` without those that repeat an earlier one in another case. */
export const listUniqueNames = names => {
    const keys = names.map(foldText);
    return names.filter((name, index) => keys.indexOf(keys[index]) === index);
};
