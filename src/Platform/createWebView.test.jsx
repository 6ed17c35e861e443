import { fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { createWebView } from "./createWebView";

const WebView = createWebView(View);

const renderPage = onMessage => {
    render(<WebView html="<p>Chart</p>" onMessage={onMessage} accessibilityLabel="Chart" />);
    return screen.getByLabelText("Chart");
};

test("onMessage receives the posted text", () => {
    const onMessage = jest.fn();

    fireEvent(renderPage(onMessage), "message", { nativeEvent: { data: "drawn" } });

    expect(onMessage).toHaveBeenCalledWith("drawn");
});

test("the page itself may load", () => {
    const { source, onShouldStartLoadWithRequest } = renderPage().props;

    expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
});

test.each(["https://example.com/", "tel:123"])("navigation to %s is refused", url => {
    expect(renderPage().props.onShouldStartLoadWithRequest({ url })).toBe(false);
});

test.each(["contentProcessDidTerminate", "renderProcessGone"])("%s recreates the view", event => {
    const firstView = renderPage();

    fireEvent(firstView, event);

    expect(screen.getByLabelText("Chart") === firstView).toBe(false);
});
