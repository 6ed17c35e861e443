import { darkColors, lightColors } from "./theme";

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TINTED_TONES = ["primary", "profit", "loss", "warning", "accent", "secondary"];

const TEXT_AND_BACKGROUND_PAIRS = [
    ...["text", ...TINTED_TONES].flatMap(tone => [
        [tone, "background"],
        [tone, "card"],
    ]),
    ...TINTED_TONES.flatMap(tone => [
        [tone, `${tone}Tint`],
        ["secondary", `${tone}Tint`],
    ]),
    ["secondary", "divider"],
    ["onHeader", "headerEnd"],
    ["onPrimary", "primary"],
    ["onPrimary", "loss"],
    ["onThumb", "thumb"],
    ["onToast", "toast"],
    ["toastAction", "toast"],
];

const calculateLuminance = hexColor =>
    hexColor
        .match(/\w\w/g)
        .map(hex => parseInt(hex, 16) / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
        .reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);

const calculateContrast = (...hexColors) => {
    const luminances = hexColors.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each([
    ["light", lightColors],
    ["dark", darkColors],
])("every %s text color meets WCAG AA on its backgrounds", (_, colors) => {
    const failingPairs = TEXT_AND_BACKGROUND_PAIRS.filter(
        ([text, background]) =>
            calculateContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
});
