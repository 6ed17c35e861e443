import { QueryClient } from "@tanstack/react-query";

/** Data is local: queries run offline, never retry, and go stale only when invalidated. */
export const createQueryClient = () =>
    new QueryClient({
        defaultOptions: {
            queries: { networkMode: "always", retry: false, staleTime: Infinity },
            mutations: { networkMode: "always" },
        },
    });
