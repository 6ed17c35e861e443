import { Chip, ChipGroup } from "../../Components/Chip";
import { RECORD_TYPE_LABELS } from "../../Domain/records";
import { confirmDiscard } from "../../Stores/dialogStore";

/** Starts a new record from the saved `sale`: its duplicate or its refund. */
export const RecordShortcuts = ({ sale, isDirty, onStartTask }) => {
    const noun = RECORD_TYPE_LABELS[sale.recordType].toLowerCase();

    const startTask = async kind => {
        if (!isDirty || (await confirmDiscard())) {
            onStartTask({ kind });
        }
    };

    return (
        <ChipGroup>
            <Chip
                icon="copy"
                label="Duplicate"
                aria-label={`Duplicate this ${noun}`}
                onPress={() => startTask("duplicate")}
            />
            {sale.recordType === "sale" && (
                <Chip
                    icon="corner-up-left"
                    label="Refund"
                    aria-label="Refund this sale"
                    onPress={() => startTask("refund")}
                />
            )}
        </ChipGroup>
    );
};
