import { useIsNarrow } from "./useIsNarrow";
import { useIsLargeText } from "./useSystemText";

const MAX_LENGTH_BESIDE_TITLE = { narrow: 12, regular: 14 };

/** Returns whether the formatted `figure` needs a line of its own below its row's title. */
export const useIsFigureBelow = figure => {
    const maxLength = MAX_LENGTH_BESIDE_TITLE[useIsNarrow() ? "narrow" : "regular"];
    return useIsLargeText() || figure.length > maxLength;
};
