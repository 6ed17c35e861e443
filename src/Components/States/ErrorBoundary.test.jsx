import { fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SAFE_AREA_METRICS } from "../../../dev/testing/safeAreaMetrics";
import { AppText } from "../AppText";
import { ErrorBoundary } from "./ErrorBoundary";

afterEach(() => jest.restoreAllMocks());

test("Retry remounts a subtree that threw", () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const readTitle = jest.fn(() => {
        throw new Error("render failed");
    });
    const Title = () => <AppText>{readTitle()}</AppText>;
    render(
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
            <ErrorBoundary>
                <Title />
            </ErrorBoundary>
        </SafeAreaProvider>,
    );

    readTitle.mockImplementation(() => "Sales");
    fireEvent.press(screen.getByRole("button", { name: "Retry" }));

    expect(screen.getByText("Sales")).toBeOnTheScreen();
});
