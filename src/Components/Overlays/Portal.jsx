import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useId, useLayoutEffect } from "react";
import { closeOverlay, upsertOverlay } from "../../Stores/overlayStore";

/**
 * Renders `children` in `OverlayHost`, above every screen. They see the providers above the host and
 * the owning screen's navigation, but no other context of that screen.
 */
export const Portal = ({ children }) => {
    const id = useId();
    const navigation = useContext(NavigationContext);
    const route = useContext(NavigationRouteContext);

    useLayoutEffect(() => {
        upsertOverlay(
            id,
            <NavigationContext.Provider value={navigation}>
                <NavigationRouteContext.Provider value={route}>
                    {children}
                </NavigationRouteContext.Provider>
            </NavigationContext.Provider>,
        );
    }, [id, navigation, route, children]);

    useLayoutEffect(() => () => closeOverlay(id), [id]);

    return null;
};
