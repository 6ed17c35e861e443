import { AppText } from "../../Components/AppText";
import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { RECORD_TYPE_LABELS } from "../../Domain/records";
import { useSaleActions } from "../../Hooks/useSaleActions";
import { confirmAction, confirmDiscard } from "../../Stores/dialogStore";

/** What can be done with a saved record besides editing it. */
export const RecordActions = ({ sale, isDirty, onStartTask, onDone }) => {
    const { deleteSale } = useSaleActions();
    const noun = RECORD_TYPE_LABELS[sale.recordType].toLowerCase();

    const startTask = async kind => {
        if (!isDirty || (await confirmDiscard())) {
            onStartTask({ kind });
        }
    };
    const confirmDelete = async () => {
        const isConfirmed = await confirmAction({
            icon: "trash-2",
            title: `Delete this ${noun}?`,
            message: `“${sale.itemName}” will be removed from your totals and reports.`,
            confirmLabel: "Delete",
            isDestructive: true,
        });
        if (isConfirmed && (await deleteSale(sale))) {
            onDone();
        }
    };

    return (
        <>
            {Boolean(sale.orderId) && (
                <AppText variant="caption" tone="secondary" selectable>
                    Order {sale.orderId}
                </AppText>
            )}
            <ListCard>
                <ListRow
                    icon="copy"
                    title={`Duplicate this ${noun}`}
                    onPress={() => startTask("duplicate")}
                />
                {sale.recordType === "sale" && (
                    <ListRow
                        icon="corner-up-left"
                        tone="warning"
                        title="Refund this sale"
                        onPress={() => startTask("refund")}
                    />
                )}
                <ListRow
                    icon="trash-2"
                    tone="loss"
                    title={`Delete this ${noun}`}
                    titleTone="loss"
                    hasChevron={false}
                    onPress={confirmDelete}
                />
            </ListCard>
        </>
    );
};
