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
const UNSAFE_PATTERN = /[&<>"\u0000-\u001F\uFFFE\uFFFF]/g;

/** Escapes `text` for an HTML or XML element or double-quoted attribute. */
export const escapeMarkup = text =>
    text.replace(UNSAFE_PATTERN, character => ENTITIES[character] ?? REPLACEMENT_CHARACTER);
