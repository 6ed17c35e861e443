import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { IconButton } from "../../Components/IconButton";
import { NameSheet } from "../../Components/Overlays/NameSheet";
import { sizes, spacing } from "../../Config/theme";
import { useSaleActions } from "../../Hooks/useSaleActions";

/** Replaces the totals while records are selected. */
export const SelectionBar = ({ selection }) => {
    const { deleteSales, setChannel } = useSaleActions();
    const [isChannelSheetOpen, setIsChannelSheetOpen] = useState(false);

    const clearOnSuccess = async action => {
        if (await action) {
            selection.clear();
        }
    };

    return (
        <View style={styles.bar}>
            <View style={styles.count}>
                <IconButton icon="x" label="Cancel selection" onPress={selection.clear} />
                <AppText variant="row" aria-live="polite">
                    {selection.ids.length} selected
                </AppText>
            </View>
            <View style={styles.actions}>
                <Button
                    label="Set channel"
                    variant="tinted"
                    isCompact
                    style={styles.action}
                    onPress={() => setIsChannelSheetOpen(true)}
                />
                <Button
                    label="Delete"
                    variant="dangerTinted"
                    isCompact
                    style={styles.action}
                    onPress={() => clearOnSuccess(deleteSales(selection.ids))}
                />
            </View>
            {isChannelSheetOpen && (
                <NameSheet
                    title="Set channel"
                    field="channel"
                    canAdd
                    autoFocus={false}
                    onChange={channel => clearOnSuccess(setChannel(selection.ids, channel))}
                    onClose={() => setIsChannelSheetOpen(false)}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        minHeight: sizes.button,
    },
    count: { flexGrow: 1000, flexDirection: "row", alignItems: "center", marginLeft: -spacing.md },
    actions: {
        flexGrow: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        maxWidth: "100%",
        gap: spacing.sm,
    },
    action: { flexGrow: 1 },
});
