/** Upper bounds of Poppins Bold advance widths, in em. */
const GLYPH_WIDTHS = [
    [/[.,\s]/, 0.3],
    [/1/, 0.4],
    [/[\d$+−-]/, 0.68],
    [/[a-ln-vx-z]/, 0.7],
];
const WIDEST_GLYPH_WIDTH = 1.08;

const getGlyphWidth = glyph =>
    GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? WIDEST_GLYPH_WIDTH;

/** Returns a width, in points, that `text` does not exceed on one line at `fontSize`. */
export const estimateFigureWidth = (text, fontSize) =>
    Math.ceil([...text].reduce((sum, glyph) => sum + getGlyphWidth(glyph), 0) * fontSize);
