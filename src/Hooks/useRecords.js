import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "./useServices";

/** Every query under this key is refetched when a synced record changes, here or by a pull. */
export const RECORDS_KEY = "records";

/** Runs `read(database)` and keeps its result current. `key` holds all that `read` depends on. */
export const useRecordsQuery = (key, read, options) => {
    const { database } = useServices();
    return useQuery({ queryKey: [RECORDS_KEY, ...key], queryFn: () => read(database), ...options });
};

/** Returns a mutation that runs `write(transaction, variables)` in one transaction. */
export const useRecordsMutation = (write, options) => {
    const { database } = useServices();
    return useMutation({
        mutationFn: variables => database.transaction(transaction => write(transaction, variables)),
        ...options,
    });
};
