import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { removeReportFiles, writeReportFile } from "../Services/Reports/reportFiles";
import { useCancellation } from "./useCancellation";
import { usePlatform, useServices } from "./useServices";
import { useSettings } from "./useSettings";

/**
 * Returns `create(options)`, which writes a report file, and `dismiss()`, which cancels or forgets
 * it, with the `status` ("idle", "pending", "success" or "error"), `progress`, `report` and `error`.
 */
export const useReportFile = () => {
    const { database } = useServices();
    const { files } = usePlatform();
    const [progress, setProgress] = useState(0);
    const { createSignal, cancel } = useCancellation();
    const hasRemovedOldFilesRef = useRef(false);

    const mutation = useMutation({
        mutationFn: async options => {
            // A mail app reads its attachment after the share call returns, so a file is kept until
            // the next visit.
            if (!hasRemovedOldFilesRef.current) {
                await removeReportFiles(files);
                hasRemovedOldFilesRef.current = true;
            }
            return writeReportFile({ database, files }, options);
        },
    });

    const create = options => {
        setProgress(0);
        mutation.mutate({ ...options, signal: createSignal(), onProgress: setProgress });
    };
    const dismiss = () => {
        cancel();
        mutation.reset();
    };

    const { status, data: report, error } = mutation;
    return { create, dismiss, status, progress, report, error };
};

/** Returns a mutation that hands `report` to the system; it takes "share" or "email". */
export const useSendReport = report => {
    const { externalFlows } = useServices();
    const { sharing } = usePlatform();
    const { defaultEmail } = useSettings();

    const openComposer = ({ path, mimeType, title }) =>
        sharing.emailFile({
            path,
            mimeType,
            recipient: defaultEmail ?? "",
            subject: title,
            body: `${title}. The file is attached.`,
        });
    const openShareSheet = ({ path, mimeType, title }) =>
        sharing.shareFile({ path, mimeType, title });

    return useMutation({
        mutationFn: method =>
            externalFlows.run(() => (method === "email" ? openComposer : openShareSheet)(report)),
    });
};
