import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../Config/theme";
import { useIsTablet } from "../../Hooks/useIsTablet";
import { useTheme } from "../../Hooks/useTheme";
import { confirmDiscard } from "../../Stores/dialogStore";
import { Editor } from "../Editor/Editor";
import { HomePane } from "./HomePane";

const NEW_SALE = {};

/** The home list; on a tablet the editor sits beside it, on a new sale until a record is opened. */
export const SalesScreen = ({ navigation }) => {
    const { colors } = useTheme();
    const isTablet = useIsTablet();
    const [pane, setPane] = useState({ request: NEW_SALE, sequence: 0 });
    const [isPaneDirty, setIsPaneDirty] = useState(false);

    const showInPane = request => setPane(({ sequence }) => ({ request, sequence: sequence + 1 }));
    const requestPane = async request => {
        if (!isPaneDirty || (await confirmDiscard())) {
            showInPane(request);
        }
    };
    const openEditor = request =>
        isTablet ? requestPane(request) : navigation.navigate("Editor", request);

    // When a tablet's window narrows, an unsaved draft keeps the screen until it is saved or closed.
    const isPaneShown = isTablet || isPaneDirty;
    const canClosePane = pane.request !== NEW_SALE || isPaneDirty;

    return (
        <View style={styles.panes}>
            {(isTablet || !isPaneDirty) && (
                <View style={[styles.pane, isTablet && styles.listPane]}>
                    <HomePane
                        openSaleId={isTablet ? pane.request.saleId : undefined}
                        onOpenEditor={openEditor}
                    />
                </View>
            )}
            {isPaneShown && (
                <View style={[styles.pane, styles.editorPane, { borderColor: colors.divider }]}>
                    <Editor
                        key={pane.sequence}
                        request={pane.request}
                        backIcon="x"
                        onBack={canClosePane ? () => requestPane(NEW_SALE) : undefined}
                        onDone={() => showInPane(NEW_SALE)}
                        onDirtyChange={setIsPaneDirty}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: "row" },
    pane: { flex: 1 },
    listPane: { maxWidth: sizes.readableWidth },
    editorPane: { borderLeftWidth: 1 },
});
