import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { createQueryClient } from "./createQueryClient";
import { ServicesContext } from "./useServices";
import { OUTDATED_TIMEOUT_MS, useViewQuery } from "./useViewQuery";

jest.useFakeTimers();

const JANUARY = { month: "January", page: 0, read: async () => "January profit" };
const readNever = () => new Promise(() => {});

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderLoadedQuery = async () => {
    const queryClient = createQueryClient();
    const wrapper = ({ children }) => (
        <QueryClientProvider client={queryClient}>
            <ServicesContext value={{ database: null }}>{children}</ServicesContext>
        </QueryClientProvider>
    );
    const hook = renderHook(({ month, page, read }) => useViewQuery([month], read, { page }), {
        wrapper,
        initialProps: JANUARY,
    });
    await advanceTime(0);
    return hook;
};

test("keeps the previous view's data until the timeout", async () => {
    const { result, rerender } = await renderLoadedQuery();

    rerender({ month: "February", page: 0, read: readNever });
    await advanceTime(OUTDATED_TIMEOUT_MS - 1);

    expect(result.current).toMatchObject({ data: "January profit", isPending: false });
});

test("drops the previous view's data at the timeout", async () => {
    const { result, rerender } = await renderLoadedQuery();

    rerender({ month: "February", page: 0, read: readNever });
    await advanceTime(OUTDATED_TIMEOUT_MS);

    expect(result.current).toMatchObject({ data: undefined, isPending: true });
});

test("starts a new timeout for the view after a slow one", async () => {
    const { result, rerender } = await renderLoadedQuery();
    rerender({ month: "February", page: 0, read: readNever });
    await advanceTime(OUTDATED_TIMEOUT_MS);
    rerender(JANUARY);

    rerender({ month: "March", page: 0, read: readNever });

    expect(result.current.data).toBe("January profit");
});

test("keeps the data while another page of the same view loads", async () => {
    const { result, rerender } = await renderLoadedQuery();

    rerender({ ...JANUARY, page: 1, read: readNever });
    await advanceTime(OUTDATED_TIMEOUT_MS);

    expect(result.current).toMatchObject({ data: "January profit", isOutdated: false });
});
