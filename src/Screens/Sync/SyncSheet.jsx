import { Fragment } from "react";
import { View } from "react-native";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { Divider } from "../../Components/Divider";
import { Sheet } from "../../Components/Overlays/Sheet";
import { ProgressBar } from "../../Components/ProgressBar";
import { useSyncStatus } from "../../Hooks/useSync";
import { describeOverview, describeRecordProblems } from "./syncMessages";
import { SyncSheetFooter } from "./SyncSheetFooter";
import { TransportRow } from "./TransportRow";
import { useSharingActions } from "./useSharingActions";

/** The state of each transport, and what the seller can do about it. */
export const SyncSheet = ({ offersDeletion = false, onClose }) => {
    const status = useSyncStatus();
    const actions = useSharingActions();
    const { isEnabled, isOnline, requiredAction, progress, transports } = status;

    return (
        <Sheet
            title="Shared database"
            onClose={onClose}
            footer={
                isEnabled && <SyncSheetFooter requiredAction={requiredAction} actions={actions} />
            }
        >
            <Banner {...describeOverview(status)} />
            {progress !== null && <ProgressBar fraction={progress} label="Sync progress" />}
            {transports.length > 0 && (
                <View>
                    {transports.map((transport, index) => (
                        <Fragment key={transport.name}>
                            {index > 0 && <Divider />}
                            <TransportRow transport={transport} isOnline={isOnline} />
                        </Fragment>
                    ))}
                </View>
            )}
            {describeRecordProblems(status).map(problem => (
                <Banner key={problem.title} variant="warning" {...problem} />
            ))}
            {offersDeletion && status.canDeleteServerData && (
                <Button
                    label="Delete my data on the server"
                    variant="text"
                    tone="loss"
                    icon="trash-2"
                    isLoading={actions.deleteServerData.isPending}
                    onPress={actions.deleteServerData.mutate}
                />
            )}
        </Sheet>
    );
};
