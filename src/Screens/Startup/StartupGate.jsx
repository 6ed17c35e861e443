import { ServicesContext } from "../../Hooks/useServices";
import { SettingsContext, useSettingsQuery } from "../../Hooks/useSettings";
import { useStartup } from "../../Hooks/useStartup";
import { SplashScreen } from "./SplashScreen";
import { StartupErrorScreen } from "./StartupErrorScreen";

const LoadedProvider = ({ context: Context, query, children }) => {
    if (query.data) {
        return <Context.Provider value={query.data}>{children}</Context.Provider>;
    }
    return query.isError ? (
        <StartupErrorScreen error={query.error} onRetry={query.refetch} />
    ) : (
        <SplashScreen />
    );
};

const SettingsGate = ({ children }) => (
    <LoadedProvider context={SettingsContext} query={useSettingsQuery()}>
        {children}
    </LoadedProvider>
);

/** Renders `children` once the services have started and the settings are loaded. */
export const StartupGate = ({ children }) => (
    <LoadedProvider context={ServicesContext} query={useStartup()}>
        <SettingsGate>{children}</SettingsGate>
    </LoadedProvider>
);
