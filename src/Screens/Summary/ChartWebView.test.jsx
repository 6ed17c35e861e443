import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PlatformContext } from "../../Hooks/useServices";
import { CHART_TIMEOUT_MS, ChartWebView } from "./ChartWebView";

const PLATFORM = { components: { WebView: "WebView" } };
const OFFLINE_MESSAGE = "Charts need an internet connection";

const createChart = html => (
    <PlatformContext value={PLATFORM}>
        <ChartWebView html={html} label="Chart" onRetry={() => {}} />
    </PlatformContext>
);

const postMessage = text => fireEvent(screen.getByLabelText("Chart"), "message", text);

const advancePastTimeout = () => act(() => jest.advanceTimersByTime(CHART_TIMEOUT_MS));

beforeEach(() => {
    jest.useFakeTimers();
    render(createChart("first page"));
});

afterEach(() => jest.useRealTimers());

test("a spinner covers the page until it has drawn", () => {
    expect(screen.getByLabelText("Loading the chart")).toBeOnTheScreen();

    postMessage("drawn");

    expect(screen.queryByLabelText("Loading the chart")).toBeNull();
});

test("a page that posts nothing times out", () => {
    advancePastTimeout();

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test("a page that has drawn does not time out", () => {
    postMessage("drawn");

    advancePastTimeout();

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test("a later page has its own timeout", () => {
    postMessage("drawn");
    screen.rerender(createChart("second page"));

    advancePastTimeout();

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test("a new page is tried after a failure", () => {
    postMessage("failed");

    screen.rerender(createChart("second page"));

    expect(screen.getByLabelText("Chart").props.html).toBe("second page");
});
