import { useState } from "react";
import { useDiscardGuard } from "../../Hooks/useDiscardGuard";
import { Editor } from "./Editor";

/** The editor as a screen of the stack. The route parameter `saleId` opens an existing record. */
export const EditorScreen = ({ navigation, route }) => {
    const [isDirty, setIsDirty] = useState(false);
    const allowLeaving = useDiscardGuard(isDirty);

    const leaveScreen = () => {
        allowLeaving();
        navigation.goBack();
    };

    return (
        <Editor
            request={route.params ?? {}}
            onBack={navigation.goBack}
            onDone={leaveScreen}
            onDirtyChange={setIsDirty}
        />
    );
};
