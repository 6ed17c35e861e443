import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./Components/States/ErrorBoundary";
import { createQueryClient } from "./Hooks/createQueryClient";
import { PlatformContext } from "./Hooks/useServices";
import { RootNavigation } from "./Routes/RootNavigation";
import { LockGate } from "./Screens/Lock/LockGate";
import { StartupGate } from "./Screens/Startup/StartupGate";

/** `platform` holds the device adapters; docs/architecture.md lists its members. */
export const App = ({ platform, initialMetrics }) => {
    const [queryClient] = useState(createQueryClient);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialMetrics}>
                <StatusBar barStyle="light-content" />
                <PlatformContext.Provider value={platform}>
                    <QueryClientProvider client={queryClient}>
                        <ErrorBoundary>
                            <StartupGate>
                                <LockGate>
                                    <RootNavigation />
                                </LockGate>
                            </StartupGate>
                        </ErrorBoundary>
                    </QueryClientProvider>
                </PlatformContext.Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};
