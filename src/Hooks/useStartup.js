import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { startServices } from "../Services/startServices";
import { RECORDS_KEY } from "./useRecords";
import { usePlatform } from "./useServices";

/** Returns the query that starts the services, and refreshes record queries after each commit. */
export const useStartup = () => {
    const platform = usePlatform();
    const queryClient = useQueryClient();
    const startup = useQuery({
        queryKey: ["services"],
        queryFn: () => startServices(platform),
        structuralSharing: false,
    });
    const database = startup.data?.database;

    useEffect(
        () =>
            database?.subscribe(async () => {
                const filters = { queryKey: [RECORDS_KEY] };
                // A screen that opens later must not start from a cached, outdated result.
                queryClient.removeQueries({ ...filters, type: "inactive" });
                // Invalidation alone would keep a first load that began before the commit.
                await queryClient.cancelQueries(filters);
                await queryClient.invalidateQueries(filters);
            }),
        [database, queryClient],
    );
    return startup;
};
