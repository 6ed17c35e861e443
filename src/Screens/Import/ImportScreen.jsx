import { usePreventRemove } from "@react-navigation/native";
import { Header } from "../../Components/Header";
import { IMPORT_STEPS, useImportFlow } from "../../Hooks/useImportFlow";
import { MappingStep } from "./MappingStep";
import { PickStep } from "./PickStep";
import { PreviewStep } from "./PreviewStep";
import { ProgressStep } from "./ProgressStep";
import { ResultStep } from "./ResultStep";
import { StepIndicator } from "./StepIndicator";

const STEP_COMPONENTS = {
    pick: PickStep,
    preview: PreviewStep,
    mapping: MappingStep,
    result: ResultStep,
};

export const ImportScreen = ({ navigation }) => {
    const flow = useImportFlow();
    const { step, task } = flow;
    const isWorking = task.current !== null && task.current.name !== "pick";

    // Back, by button or gesture, cancels the work in progress or returns to the previous step.
    usePreventRemove(isWorking || step === "preview" || step === "mapping", () =>
        isWorking ? task.cancel() : flow.showStep(IMPORT_STEPS[IMPORT_STEPS.indexOf(step) - 1]),
    );

    const historyAction = {
        icon: "clock",
        label: "Import history",
        onPress: () => navigation.navigate("ImportHistory"),
    };
    const header = (
        <Header
            title="Import CSV"
            onBack={navigation.goBack}
            actions={[step === "pick" && !isWorking && historyAction]}
        >
            <StepIndicator step={step} />
        </Header>
    );

    const Step = isWorking ? ProgressStep : STEP_COMPONENTS[step];
    return <Step flow={flow} header={header} />;
};
