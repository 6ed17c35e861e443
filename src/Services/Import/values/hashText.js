const mixBits = value => {
    const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
    const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
    return (second ^ (second >>> 16)) >>> 0;
};

const DIGITS = [..."0123456789abcdefghijklmnopqrstuv"];
const DIGIT_PAIRS = DIGITS.flatMap(first => DIGITS.map(second => first + second));

/** Writes an unsigned 32-bit `value` as 7 base-32 digits, several times faster than `toString`. */
export const formatBase32 = value =>
    DIGITS[value >>> 30] +
    DIGIT_PAIRS[(value >>> 20) & 1023] +
    DIGIT_PAIRS[(value >>> 10) & 1023] +
    DIGIT_PAIRS[value & 1023];

/**
 * Returns a 64-bit non-cryptographic hash of `text` as 14 characters. Stored ids derive from it, so
 * its output must never change. It runs once a row, where a call into native crypto is too slow.
 */
export const hashText = text => {
    let first = 0x811c9dc5;
    let second = 0x9e3779b9;
    for (let index = 0; index < text.length; index++) {
        const code = text.charCodeAt(index);
        first = Math.imul(first ^ code, 0x9e3779b1);
        first ^= first >>> 15;
        second = Math.imul(second ^ code, 0x5f356495);
        second ^= second >>> 13;
    }
    return formatBase32(mixBits(first)) + formatBase32(mixBits(second));
};

/** Returns a function that appends to each text how many times it was given before. */
export const createOccurrenceCounter = () => {
    const counts = new Map();
    return text => {
        const count = counts.get(text) ?? 0;
        counts.set(text, count + 1);
        return `${text}.${count}`;
    };
};
