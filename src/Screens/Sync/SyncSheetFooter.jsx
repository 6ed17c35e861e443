import { Button } from "../../Components/Button";
import { ButtonRow } from "../../Components/ButtonRow";

/** The buttons for `requiredAction` while sharing is on. `actions` is the result of `useSharingActions`. */
export const SyncSheetFooter = ({ requiredAction, actions }) => {
    const { setSharing, reconnect, syncNow } = actions;

    if (requiredAction !== "reconnect" && requiredAction !== "confirm-account") {
        return <Button label="Sync now" isLoading={syncNow.isPending} onPress={syncNow.mutate} />;
    }
    return (
        <ButtonRow>
            <Button label="Turn off" variant="tinted" onPress={() => setSharing.mutate(false)} />
            {requiredAction === "reconnect" ? (
                <Button
                    label="Reconnect"
                    isLoading={reconnect.isPending}
                    onPress={reconnect.mutate}
                />
            ) : (
                <Button
                    label="Continue"
                    isLoading={setSharing.isPending}
                    onPress={() => setSharing.mutate(true)}
                />
            )}
        </ButtonRow>
    );
};
