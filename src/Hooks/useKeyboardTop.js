import { useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";

// iOS reports `screenY` 0 for a floating keyboard and with "Prefer Cross-Fade Transitions".
const getKeyboardTop = ({ screenY }) => (screenY > 0 ? screenY : null);

/** Returns the window coordinate of the keyboard's top edge, or null while it is hidden. */
export const useKeyboardTop = () => {
    const [keyboardTop, setKeyboardTop] = useState(() =>
        Keyboard.isVisible() ? getKeyboardTop(Keyboard.metrics()) : null,
    );

    useLayoutEffect(() => {
        const handleShow = event => setKeyboardTop(getKeyboardTop(event.endCoordinates));
        const handleHide = () => setKeyboardTop(null);
        const animateWith = handleEvent => event => {
            Keyboard.scheduleLayoutAnimation(event);
            handleEvent(event);
        };
        // Android sends only the "Did" events.
        const subscriptions = [
            Keyboard.addListener("keyboardWillShow", animateWith(handleShow)),
            Keyboard.addListener("keyboardWillHide", animateWith(handleHide)),
            Keyboard.addListener("keyboardDidShow", handleShow),
            Keyboard.addListener("keyboardDidHide", handleHide),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);

    return keyboardTop;
};
