import { useEffect } from "react";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { ButtonRow } from "../../Components/ButtonRow";
import { SubmitErrorBanner } from "../../Components/Fields/SubmitErrorBanner";
import { Header } from "../../Components/Header";
import { HeadlineFigure } from "../../Components/HeadlineFigure";
import { Screen } from "../../Components/Screen";
import { SegmentedControl } from "../../Components/SegmentedControl";
import { readDraftMoney } from "../../Domain/Forms/saleDraft";
import { calculateAmount, calculateProfit } from "../../Domain/Money/money";
import { describeMargin } from "../../Domain/Money/profitCaptions";
import { isItemRecordType, RECORD_TYPE_LABELS } from "../../Domain/records";
import { useFormatters } from "../../Hooks/useFormatters";
import { useKeyboardTop } from "../../Hooks/useKeyboardTop";
import { useFontScale } from "../../Hooks/useSystemText";
import { AdjustmentFields } from "./AdjustmentFields";
import { DeleteRecordRow } from "./DeleteRecordRow";
import { DetailFields } from "./DetailFields";
import { RecordShortcuts } from "./RecordShortcuts";
import { SaleFields } from "./SaleFields";
import { useRecordForm } from "./useRecordForm";

const TYPE_OPTIONS = Object.entries(RECORD_TYPE_LABELS).map(([value, label]) => ({ value, label }));

/** With less height above the keyboard, per unit of text scale, the fields need the figure's room. */
const MIN_HEIGHT_FOR_PROFIT = 360;

const LiveProfit = ({ draft }) => {
    const { formatMoney } = useFormatters();
    const fontScale = useFontScale();
    const keyboardTop = useKeyboardTop();
    if (keyboardTop !== null && keyboardTop / fontScale < MIN_HEIGHT_FOR_PROFIT) {
        return null;
    }

    const money = readDraftMoney(draft);
    const totals = { amount: calculateAmount(money), profit: calculateProfit(money) };
    const caption =
        draft.recordType === "sale"
            ? [`profit on ${formatMoney(totals.amount)}`, describeMargin(totals)]
            : ["change to your profit"];
    return <HeadlineFigure amount={totals.profit} caption={caption.filter(Boolean).join(" · ")} />;
};

export const RecordForm = ({
    task,
    data,
    backIcon,
    onBack,
    onDone,
    onDirtyChange,
    onStartTask,
}) => {
    const editor = useRecordForm({ task, data, onStartTask, onDone });
    const { form, draft, changeDraft } = editor;
    const isEditing = task.kind === "edit";
    const title = `${isEditing ? "Edit" : "New"} ${RECORD_TYPE_LABELS[draft.recordType].toLowerCase()}`;

    useEffect(() => {
        onDirtyChange(form.isDirty);
        return () => onDirtyChange(false);
    }, [form.isDirty, onDirtyChange]);

    // A name or channel chosen for a sale or refund does not describe an expense or income.
    const changeType = recordType => {
        const keepsName = isItemRecordType(recordType) && isItemRecordType(draft.recordType);
        const { itemName, channel } = form.formState.defaultValues;
        const nameFields = isItemRecordType(recordType)
            ? { itemName, channel }
            : { itemName: "", channel: null };
        if (recordType !== draft.recordType) {
            changeDraft({ recordType, ...(!keepsName && nameFields) });
            form.clearErrors();
        }
    };

    const footer = (
        <>
            <SubmitErrorBanner error={form.submitError} />
            <ButtonRow isLastDominant>
                {(task.kind === "new" || task.kind === "duplicate") && (
                    <Button
                        label="Save and add"
                        variant="tinted"
                        onPress={() => form.submit({ shouldAddAnother: true })}
                    />
                )}
                <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
            </ButtonRow>
        </>
    );

    return (
        <Screen
            header={
                <Header title={title} backIcon={backIcon} onBack={onBack}>
                    <LiveProfit draft={draft} />
                </Header>
            }
            footer={footer}
        >
            {task.kind === "new" && (
                <SegmentedControl
                    label="Record type"
                    options={TYPE_OPTIONS}
                    value={draft.recordType}
                    onChange={changeType}
                />
            )}
            {isEditing && (
                <RecordShortcuts
                    sale={data.sale}
                    isDirty={form.isDirty}
                    onStartTask={onStartTask}
                />
            )}
            {draft.recordType === "sale" ? (
                <SaleFields {...editor} data={data} />
            ) : (
                <AdjustmentFields
                    {...editor}
                    refundedSale={task.kind === "refund" ? data.sale : null}
                />
            )}
            <DetailFields {...editor} />
            {isEditing && Boolean(data.sale.orderId) && (
                <AppText variant="caption" tone="secondary" selectable>
                    Order {data.sale.orderId}
                </AppText>
            )}
            {isEditing && <DeleteRecordRow sale={data.sale} onDone={onDone} />}
        </Screen>
    );
};
