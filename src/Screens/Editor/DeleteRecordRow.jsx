import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { RECORD_TYPE_LABELS } from "../../Domain/records";
import { useSaleActions } from "../../Hooks/useSaleActions";
import { confirmAction } from "../../Stores/dialogStore";

export const DeleteRecordRow = ({ sale, onDone }) => {
    const { deleteSale } = useSaleActions();
    const noun = RECORD_TYPE_LABELS[sale.recordType].toLowerCase();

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
        <ListCard>
            <ListRow
                icon="trash-2"
                tone="loss"
                title={`Delete this ${noun}`}
                titleTone="loss"
                hasChevron={false}
                onPress={confirmDelete}
            />
        </ListCard>
    );
};
