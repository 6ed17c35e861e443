import { useState } from "react";
import { Header } from "../../Components/Header";
import { Screen } from "../../Components/Screen";
import { QueryState } from "../../Components/States/QueryState";
import { useEditorData } from "../../Hooks/useSaleEditor";
import { RecordForm } from "./RecordForm";

/**
 * Edits the record `request.saleId`, or a new one. A form can hand over to another `task`: the next
 * new record, a duplicate or a refund. `onDone` runs after the last save or a deletion.
 */
export const Editor = ({ request, backIcon, onBack, onDone, onDirtyChange }) => {
    const query = useEditorData(request.saleId);
    const [task, setTask] = useState({ kind: request.saleId ? "edit" : "new", sequence: 0 });

    if (!query.data) {
        return (
            <Screen header={<Header title=" " backIcon={backIcon} onBack={onBack} />}>
                <QueryState query={query} errorTitle="Could not open this record" />
            </Screen>
        );
    }
    return (
        <RecordForm
            key={task.sequence}
            task={task}
            data={query.data}
            onStartTask={nextTask => setTask({ ...nextTask, sequence: task.sequence + 1 })}
            {...{ backIcon, onBack, onDone, onDirtyChange }}
        />
    );
};
