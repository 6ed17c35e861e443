import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmDiscard } from "../Stores/dialogStore";

/**
 * Asks before the screen is left while `isDirty`, by button, gesture or Android's back button.
 * Returns `allowLeaving`: call it after a save or delete, before navigating away.
 */
export const useDiscardGuard = isDirty => {
    const navigation = useNavigation();
    const isLeavingAllowedRef = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        if (isLeavingAllowedRef.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    const allowLeaving = () => {
        isLeavingAllowedRef.current = true;
    };
    return allowLeaving;
};
