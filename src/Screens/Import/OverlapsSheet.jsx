import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../Components/AppText";
import { Button } from "../../Components/Button";
import { Divider } from "../../Components/Divider";
import { Sheet } from "../../Components/Overlays/Sheet";
import { SwitchRow } from "../../Components/SwitchRow";
import { VirtualList } from "../../Components/VirtualList";
import { spacing } from "../../Config/theme";
import { calculateAmount } from "../../Domain/Money/money";
import { useFormatters } from "../../Hooks/useFormatters";

/** Lists typed `sales` and refunds that the file may also hold. `onImport` gets the ids to replace. */
export const OverlapsSheet = ({ sales, onImport, onClose }) => {
    const { formatDate, formatMoney } = useFormatters();
    const [replacedIds, setReplacedIds] = useState(new Set());
    const areAllReplaced = replacedIds.size === sales.length;

    const setReplaced = (id, isReplaced) =>
        setReplacedIds(
            new Set(
                isReplaced ? [...replacedIds, id] : [...replacedIds].filter(other => other !== id),
            ),
        );

    const describeAmount = sale =>
        sale.recordType === "refund"
            ? `${formatMoney(sale.fees)} refund`
            : formatMoney(calculateAmount(sale));

    const importLabel =
        replacedIds.size === 0 ? "Keep all and import" : `Replace ${replacedIds.size} and import`;
    return (
        <Sheet
            title="Typed these already?"
            action={{
                label: areAllReplaced ? "Keep all" : "Replace all",
                onPress: () =>
                    setReplacedIds(new Set(areAllReplaced ? [] : sales.map(sale => sale.id))),
            }}
            footer={<Button label={importLabel} onPress={() => onImport([...replacedIds])} />}
            isScrollable={false}
            isFullHeight
            onClose={onClose}
        >
            <VirtualList
                data={sales}
                extraData={replacedIds}
                keyExtractor={sale => sale.id}
                ListHeaderComponent={
                    <AppText tone="secondary" style={styles.explanation}>
                        The file has sales or refunds from the same channel around these dates.
                        Switch on the ones that it includes, and its own figures replace them.
                    </AppText>
                }
                renderItem={({ item: sale }) => (
                    <SwitchRow
                        title={sale.itemName}
                        subtitle={`${formatDate(sale.soldAt)} · ${sale.channel} · ${describeAmount(sale)}`}
                        value={replacedIds.has(sale.id)}
                        onChange={isReplaced => setReplaced(sale.id, isReplaced)}
                    />
                )}
                ItemSeparatorComponent={Divider}
                contentContainerStyle={styles.list}
            />
        </Sheet>
    );
};

const styles = StyleSheet.create({
    list: { paddingHorizontal: spacing.lg },
    explanation: { paddingBottom: spacing.sm },
});
