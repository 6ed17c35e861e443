import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useHardwareBack } from "../../Hooks/useHardwareBack";

/** The ids of the records selected by a long press. Android's back button clears them. */
export const useSelection = () => {
    const [ids, setIds] = useState([]);
    const isActive = ids.length > 0;
    const clear = () => setIds([]);
    const toggle = id =>
        setIds(current =>
            current.includes(id) ? current.filter(other => other !== id) : [...current, id],
        );
    useHardwareBack(useIsFocused() && isActive, clear);
    return { ids, isActive, toggle, clear };
};
