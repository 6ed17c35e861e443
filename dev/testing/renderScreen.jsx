import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { OverlayHost } from "../../src/Components/Overlays/OverlayHost";
import { createQueryClient } from "../../src/Hooks/createQueryClient";
import { PlatformContext, ServicesContext } from "../../src/Hooks/useServices";
import { SettingsContext, useSettingsQuery } from "../../src/Hooks/useSettings";
import { useStartup } from "../../src/Hooks/useStartup";
import { startServices } from "../../src/Services/startServices";
import { seedDatabase } from "../demoData/seedDatabase";
import { createTestPlatform } from "./createTestPlatform";
import { SAFE_AREA_METRICS } from "./safeAreaMetrics";

const Stack = createNativeStackNavigator();
const startedServices = [];

afterEach(() => Promise.all(startedServices.splice(0).map(services => services.stop())));

// The default garbage collection timer would keep Jest running for five minutes.
const createTestQueryClient = () => {
    const queryClient = createQueryClient();
    const { queries, mutations } = queryClient.getDefaultOptions();
    queryClient.setDefaultOptions({
        queries: { ...queries, gcTime: Infinity },
        mutations: { ...mutations, gcTime: Infinity },
    });
    return queryClient;
};

const TestNavigator = ({ component, params }) => {
    useStartup();
    const { data: settings } = useSettingsQuery();
    if (!settings) {
        return null;
    }
    return (
        <SettingsContext value={settings}>
            <GestureHandlerRootView testID="test-navigator">
                <OverlayHost>
                    <NavigationContainer>
                        <Stack.Navigator screenOptions={{ headerShown: false }}>
                            <Stack.Screen
                                name="Test"
                                component={component}
                                initialParams={params}
                            />
                        </Stack.Navigator>
                    </NavigationContainer>
                </OverlayHost>
            </GestureHandlerRootView>
        </SettingsContext>
    );
};

/**
 * Renders `component` as a route with `params`, inside the app's providers and on real services.
 * The other options are those of `seedDatabase`. Resolves to `{platform, services}`.
 */
export const renderScreen = async (
    component,
    { platform = createTestPlatform(), params, ...seed } = {},
) => {
    const services = await startServices(platform);
    startedServices.push(services);
    await seedDatabase(services.database, seed);

    render(
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
            <QueryClientProvider client={createTestQueryClient()}>
                <PlatformContext value={platform}>
                    <ServicesContext value={services}>
                        <TestNavigator component={component} params={params} />
                    </ServicesContext>
                </PlatformContext>
            </QueryClientProvider>
        </SafeAreaProvider>,
    );
    await screen.findByTestId("test-navigator");
    return { platform, services };
};
