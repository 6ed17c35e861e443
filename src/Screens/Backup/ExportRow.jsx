import { useMutation } from "@tanstack/react-query";
import { ListRow } from "../../Components/ListRow";
import { useServices } from "../../Hooks/useServices";
import { showErrorToast } from "../../Stores/toastStore";

export const ExportRow = () => {
    const { backup } = useServices();
    const mutation = useMutation({ mutationFn: backup.shareBackup, onError: showErrorToast });

    return (
        <ListRow
            icon="share"
            tone="secondary"
            title="Export a backup file"
            subtitle={mutation.isPending ? "Making the backup…" : "Save or send it anywhere"}
            onPress={() => !mutation.isPending && mutation.mutate()}
        />
    );
};
