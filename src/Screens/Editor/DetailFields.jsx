import { ControlledField } from "../../Components/Fields/ControlledField";
import { DateTimeField } from "../../Components/Fields/DateTimeField";
import { FieldRow } from "../../Components/Fields/FieldRow";
import { NameField } from "../../Components/Fields/NameField";
import { usePlatform } from "../../Hooks/useServices";

const CUSTOMER_SHEET = { field: "customer", canAdd: true, clearLabel: "Remove" };

/** The fields that every record type ends with. */
export const DetailFields = ({ form, draft, changeDraft }) => {
    const { clock } = usePlatform();
    const changeDate = soldAt => changeDraft({ soldAt });

    return (
        <>
            <FieldRow minColumnWidth={132}>
                <DateTimeField
                    label="Date"
                    value={draft.soldAt}
                    onChange={changeDate}
                    warning={draft.soldAt > clock.getTime() ? "This is in the future" : undefined}
                />
                <DateTimeField
                    mode="time"
                    label="Time"
                    value={draft.soldAt}
                    onChange={changeDate}
                />
            </FieldRow>
            {draft.recordType !== "expense" && (
                <NameField
                    label="Customer"
                    placeholder="Optional"
                    value={draft.customer}
                    onChange={customer => changeDraft({ customer })}
                    sheet={CUSTOMER_SHEET}
                />
            )}
            <ControlledField
                form={form}
                name="note"
                label="Note"
                placeholder="Optional"
                multiline
            />
        </>
    );
};
