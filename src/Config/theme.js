/** Colors of content drawn on the header gradient, which is dark in both schemes. */
const headerColors = {
    onHeader: "#FFFFFF",
    headerTrack: "rgba(6, 28, 66, 0.32)",
    badge: "#FFC266",
    headerMuted: "rgba(255, 255, 255, 0.32)",
    thumb: "#FFFFFF",
    onThumb: "#0D47A1",
};

export const lightColors = {
    ...headerColors,
    background: "#F3F6FA",
    card: "#FFFFFF",
    divider: "#E3E9F0",
    text: "#14202E",
    secondary: "#5A6878",
    secondaryTint: "#EAEFF5",
    headerStart: "#0D47A1",
    headerEnd: "#1870CC",
    primary: "#1565C0",
    primaryTint: "#E5F0FC",
    onPrimary: "#FFFFFF",
    profit: "#17753A",
    profitTint: "#E4F5EA",
    loss: "#C62828",
    lossTint: "#FDEAEA",
    warning: "#8F5200",
    warningTint: "#FFF2DC",
    accent: "#6241C4",
    accentTint: "#EFEAFC",
    chartSales: "#2196F3",
    chartProfit: "#2EA865",
    highlight: "rgba(128, 156, 190, 0.2)",
    switchOff: "#8795A6",
    backdrop: "rgba(0, 0, 0, 0.55)",
    toast: "#14202E",
    onToast: "#EDF2F8",
    toastAction: "#9CCBFB",
};

export const darkColors = {
    ...lightColors,
    background: "#0D141D",
    card: "#17212E",
    divider: "#263444",
    text: "#EDF2F8",
    secondary: "#9BAABB",
    secondaryTint: "#263444",
    headerStart: "#0A2347",
    headerEnd: "#103F78",
    headerTrack: "rgba(0, 8, 22, 0.32)",
    primary: "#7DB9F7",
    primaryTint: "#162F4B",
    onPrimary: "#0D141D",
    profit: "#6FD394",
    profitTint: "#14321F",
    loss: "#FF8F8F",
    lossTint: "#3D1C20",
    warning: "#FFC266",
    warningTint: "#3A2B12",
    accent: "#BBA6FF",
    accentTint: "#29214A",
    switchOff: "#5F7085",
    backdrop: "rgba(0, 0, 0, 0.65)",
    toast: "#2F4056",
};

/** One family per weight: Android synthesizes a different face when `fontWeight` is set. */
export const fonts = {
    regular: "Poppins-Regular",
    medium: "Poppins-Medium",
    semiBold: "Poppins-SemiBold",
    bold: "Poppins-Bold",
};

export const typography = {
    headline: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 46 },
    display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 36 },
    heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
    title: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
    amount: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
    subtitle: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
    input: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    row: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    control: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
    controlStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
    label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
    captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 12, tile: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = {
    touchTarget: 44,
    field: 46,
    button: 50,
    tile: 40,
    readableWidth: 640,
    tabletWidth: 768,
};

export const shadows = {
    card: "0px 1px 3px rgba(20, 32, 46, 0.08)",
    floating: "0px 4px 12px rgba(13, 40, 84, 0.28)",
};

export const opacity = { pressed: 0.65, disabled: 0.45 };

export const durationsMs = { overlay: 220, toggle: 140, toast: 4000, toastWithAction: 8000 };

export const MAX_FONT_SCALE = 2;

/** From this scale on, rows stack their parts, and headings and fixed bars stop growing. */
export const LARGE_FONT_SCALE = 1.5;

/** Centers a block and caps its width on tablets. */
export const readableColumn = { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" };

/** Gives a row's pressed highlight room on both sides of its content. */
export const highlightInset = {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
};

/** A row's figures on a line of their own, below its title. */
export const figureLine = {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
};

/** Centers an empty, error or loading state in the space that its parent leaves. */
export const centeredState = {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
};
