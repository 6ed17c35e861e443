/** Returns the first `maxLength` characters of `text`, never cutting a surrogate pair. */
export const shortenText = (text, maxLength) =>
    text.length <= maxLength ? text : [...text].slice(0, maxLength).join("").trimEnd();
