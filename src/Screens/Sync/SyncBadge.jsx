import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { Icon } from "../../Components/Icon";
import { Touchable } from "../../Components/Touchable";
import { LARGE_FONT_SCALE, radius, sizes, spacing } from "../../Config/theme";
import { useSyncMutation, useSyncStatus } from "../../Hooks/useSync";
import { useTheme } from "../../Hooks/useTheme";
import { describeBadge } from "./syncMessages";
import { SyncSheet } from "./SyncSheet";

/** A pill for the home header, absent while all is synced. A press retries and shows the details. */
export const SyncBadge = () => {
    const { colors } = useTheme();
    const status = useSyncStatus();
    const syncNow = useSyncMutation(sync => sync.syncNow());
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const badge = status && describeBadge(status);

    const openSheet = () => {
        setIsSheetOpen(true);
        syncNow.mutate();
    };

    return (
        <>
            {badge && (
                <Touchable aria-label={badge.label} onPress={openSheet} style={styles.target}>
                    <View style={[styles.pill, { backgroundColor: colors.headerTrack }]}>
                        <Icon name={badge.icon} tone={badge.tone} size={15} />
                        <AppText
                            variant="label"
                            tone="onHeader"
                            maxFontSizeMultiplier={LARGE_FONT_SCALE}
                            style={styles.label}
                        >
                            {badge.label}
                        </AppText>
                        <Icon name="chevron-right" tone="onHeader" size={14} />
                    </View>
                </Touchable>
            )}
            {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

const styles = StyleSheet.create({
    target: { alignSelf: "flex-start", justifyContent: "center", minHeight: sizes.touchTarget },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingVertical: 6,
        paddingLeft: spacing.md,
        paddingRight: spacing.sm,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
});
