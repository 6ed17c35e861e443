import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { AppText } from "../../Components/AppText";
import { Icon } from "../../Components/Icon";
import { radius, spacing } from "../../Config/theme";
import { useTheme } from "../../Hooks/useTheme";

const DELETE_DISTANCE = 96;

const DeleteAction = ({ translation }) => {
    const { colors } = useTheme();
    const visibility = useAnimatedStyle(() => ({ opacity: translation.get() < 0 ? 1 : 0 }));
    return (
        <Animated.View aria-hidden style={[styles.action, visibility]}>
            <View style={[styles.fill, { backgroundColor: colors.loss }]}>
                <Icon name="trash-2" tone="onPrimary" />
                <AppText variant="label" tone="onPrimary">
                    Delete
                </AppText>
            </View>
        </Animated.View>
    );
};

const renderDeleteAction = (progress, translation) => <DeleteAction translation={translation} />;

/** Calls `onDelete` on a swipe to the left, and slides back when it resolves to false. */
export const SwipeToDelete = ({ isEnabled, onDelete, children }) => {
    const swipeableRef = useRef(null);
    const deleteOrClose = async () => {
        if (!(await onDelete())) {
            swipeableRef.current?.close();
        }
    };
    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            enabled={isEnabled}
            rightThreshold={DELETE_DISTANCE}
            renderRightActions={renderDeleteAction}
            onSwipeableWillOpen={deleteOrClose}
            containerStyle={styles.container}
        >
            {children}
        </ReanimatedSwipeable>
    );
};

const styles = StyleSheet.create({
    container: { paddingHorizontal: spacing.lg },
    action: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 2 },
    fill: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radius.card,
    },
});
