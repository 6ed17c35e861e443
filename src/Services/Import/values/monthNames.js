/** English, German, French, Spanish, Italian and Dutch, without accents. */
const MONTH_NAMES = [
    "january januar janvier enero gennaio januari",
    "february februar fevrier febrero febbraio februari",
    "march marz mrz mars marzo maart mrt",
    "april avril abril aprile",
    "may mai mayo maggio mei",
    "june juni juin junio giugno",
    "july juli juillet julio luglio",
    "august aout agosto augustus",
    "september septembre septiembre settembre",
    "october oktober octobre octubre ottobre",
    "november novembre noviembre",
    "december dezember decembre diciembre dicembre",
].map(names => names.split(" "));

const MIN_ABBREVIATION_LENGTH = 3;

const MONTHS_BY_PREFIX = new Map();
MONTH_NAMES.forEach((names, index) => {
    for (const name of names) {
        for (let length = MIN_ABBREVIATION_LENGTH; length <= name.length; length++) {
            MONTHS_BY_PREFIX.set(name.slice(0, length), index + 1);
        }
    }
});
// French "juin" and "juillet" share this prefix.
MONTHS_BY_PREFIX.delete("jui");

const UNACCENTED_LETTERS = { ä: "a", é: "e", û: "u" };

/** Returns the month, 1 to 12, of a full or abbreviated `name`, or NaN. */
export const findMonth = name =>
    MONTHS_BY_PREFIX.get(
        name.toLowerCase().replace(/[äéû]/g, letter => UNACCENTED_LETTERS[letter]),
    ) ?? NaN;
