import { render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { emitKeyboardEvent } from "../../dev/testing/keyboardEvents";
import { SAFE_AREA_METRICS } from "../../dev/testing/safeAreaMetrics";
import { KeyboardAvoider } from "./KeyboardAvoider";

const renderAvoider = () =>
    render(
        <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
            <KeyboardAvoider testID="avoider" />
        </SafeAreaProvider>,
    );

afterEach(() => emitKeyboardEvent("keyboardDidHide", 844));

test("pads by the keyboard's overlap, less the bottom inset", () => {
    renderAvoider();

    emitKeyboardEvent("keyboardWillShow", 500);

    expect(screen.getByTestId("avoider")).toHaveStyle({ paddingBottom: 324 });
});

test("pads for a keyboard that was open before it mounted", () => {
    renderAvoider().unmount();
    emitKeyboardEvent("keyboardDidShow", 500);

    renderAvoider();

    expect(screen.getByTestId("avoider")).toHaveStyle({ paddingBottom: 324 });
});

test("has no padding after Android's hide event, whose screenY excludes the system bars", () => {
    renderAvoider();
    emitKeyboardEvent("keyboardDidShow", 500);

    emitKeyboardEvent("keyboardDidHide", 780);

    expect(screen.getByTestId("avoider")).toHaveStyle({ paddingBottom: 0 });
});

test("has no padding for a floating keyboard", () => {
    renderAvoider();

    emitKeyboardEvent("keyboardWillShow", 0);

    expect(screen.getByTestId("avoider")).toHaveStyle({ paddingBottom: 0 });
});
