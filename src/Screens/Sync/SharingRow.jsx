import { useState } from "react";
import { View } from "react-native";
import { Divider } from "../../Components/Divider";
import { ListRow } from "../../Components/ListRow";
import { SwitchRow } from "../../Components/SwitchRow";
import { useSyncStatus } from "../../Hooks/useSync";
import { describeSharing } from "./syncMessages";
import { SyncSheet } from "./SyncSheet";
import { useAgeFormatter } from "./useAgeFormatter";
import { useSharingActions } from "./useSharingActions";

/** The sharing switch of the Dropbox card, with a row that opens the details. */
export const SharingRow = () => {
    const status = useSyncStatus();
    const { setSharing } = useSharingActions();
    const formatAge = useAgeFormatter();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    if (status === null) {
        return null;
    }
    const { text, tone } = describeSharing(status, formatAge);
    return (
        <View>
            <SwitchRow
                title="Shared database via Dropbox"
                subtitle={text}
                subtitleTone={tone}
                value={setSharing.isPending ? setSharing.variables : status.isEnabled}
                disabled={setSharing.isPending}
                onChange={setSharing.mutate}
            />
            {(status.isEnabled || status.canDeleteServerData) && (
                <>
                    <Divider />
                    <ListRow title="Sharing details" onPress={() => setIsSheetOpen(true)} />
                </>
            )}
            {isSheetOpen && <SyncSheet offersDeletion onClose={() => setIsSheetOpen(false)} />}
        </View>
    );
};
