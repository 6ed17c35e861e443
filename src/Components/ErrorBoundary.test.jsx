import { fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { ErrorBoundary } from "./ErrorBoundary";

afterEach(() => jest.restoreAllMocks());

test("Try again remounts a subtree that threw", () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const readTitle = jest.fn(() => {
        throw new Error("render failed");
    });
    const Title = () => <AppText>{readTitle()}</AppText>;
    render(
        <SafeAreaInsetsContext.Provider value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
            <ErrorBoundary>
                <Title />
            </ErrorBoundary>
        </SafeAreaInsetsContext.Provider>,
    );

    readTitle.mockImplementation(() => "Sales");
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(screen.getByText("Sales")).toBeOnTheScreen();
});
