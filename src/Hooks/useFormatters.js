import { useMemo } from "react";
import { createFormatters } from "../Domain/formatters";
import { useSettings } from "./useSettings";

/** Returns the money and date formatters for the seller's settings. */
export const useFormatters = () => {
    const settings = useSettings();
    return useMemo(() => createFormatters(settings), [settings]);
};
