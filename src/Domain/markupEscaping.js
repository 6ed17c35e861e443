const ENTITIES = {
    "&": "&amp;",
    "<": "&lt;",
    ">": "&gt;",
    '"': "&quot;",
    "\t": "&#9;",
    "\n": "&#10;",
    "\r": "&#13;",
};
const REPLACEMENT_CHARACTER = "\uFFFD";

// eslint-disable-next-line no-control-regex -- XML 1.0 forbids these characters, even as entities.
const UNSAFE_PATTERN = /[&<>"\u0000-\u001F\uFFFE\uFFFF]/;
const ALL_UNSAFE_PATTERN = new RegExp(UNSAFE_PATTERN, "g");

const escapeCharacter = character => ENTITIES[character] ?? REPLACEMENT_CHARACTER;

/** Escapes `text` for an HTML or XML element or double-quoted attribute. */
export const escapeMarkup = text =>
    UNSAFE_PATTERN.test(text) ? text.replace(ALL_UNSAFE_PATTERN, escapeCharacter) : text;
