import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { durationsMs } from "../../Config/theme";
import { confirmAction, useDialogStore } from "../../Stores/dialogStore";
import { useOverlayStore } from "../../Stores/overlayStore";
import { showToast, useToastStore } from "../../Stores/toastStore";
import { Button } from "../Button";
import { OverlayHost } from "./OverlayHost";
import { Sheet } from "./Sheet";

const METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 44, right: 0, bottom: 20, left: 0 },
};

const SheetButton = ({ title, children }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
            <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
                {children}
            </Sheet>
        </>
    );
};

const renderHost = () =>
    render(
        <SafeAreaProvider initialMetrics={METRICS}>
            <OverlayHost>
                <SheetButton title="Filters">
                    <SheetButton title="Items" />
                </SheetButton>
            </OverlayHost>
        </SafeAreaProvider>,
    );

const pressButton = name => fireEvent.press(screen.getByRole("button", { name }));

const listVisibleTitles = () => screen.queryAllByRole("heading").map(({ props }) => props.children);

beforeEach(() => {
    jest.useFakeTimers();
    [useOverlayStore, useDialogStore, useToastStore].forEach(store =>
        store.setState(store.getInitialState()),
    );
});

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test("a sheet hides the screen behind it from screen readers", () => {
    renderHost();
    pressButton("Open Filters");

    expect(screen.queryByRole("button", { name: "Open Filters" })).toBeNull();
});

test("the backdrop closes the sheet, which is removed after its animation", () => {
    renderHost();
    pressButton("Open Filters");
    pressButton("Dismiss");
    act(() => jest.advanceTimersByTime(durationsMs.overlay));

    expect(screen.queryByText("Filters", { includeHiddenElements: true })).toBeNull();
});

test("Android's back button closes only the topmost sheet", () => {
    const backHandlers = new Set();
    jest.replaceProperty(Platform, "OS", "android");
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
        backHandlers.add(handler);
        return { remove: () => backHandlers.delete(handler) };
    });
    renderHost();
    pressButton("Open Filters");
    pressButton("Open Items");

    act(() => [...backHandlers].forEach(handler => handler()));

    expect(listVisibleTitles()).toEqual(["Filters"]);
});

test.each([
    ["Delete", true],
    ["Cancel", false],
    ["Dismiss", false],
])("pressing %s resolves a confirmation with %s", async (buttonName, expectedAnswer) => {
    renderHost();
    let answer;
    act(() => {
        answer = confirmAction({ title: "Delete this sale?", confirmLabel: "Delete" });
    });
    pressButton(buttonName);

    await expect(answer).resolves.toBe(expectedAnswer);
});

test("a toast with an action outlasts a plain one, then goes", () => {
    renderHost();
    act(() => showToast({ message: "Sale deleted", actionLabel: "Undo", onAction: jest.fn() }));

    act(() => jest.advanceTimersByTime(durationsMs.toast));
    expect(screen.getByText("Sale deleted")).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(durationsMs.toastWithAction));
    expect(screen.queryByText("Sale deleted")).toBeNull();
});
