import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText";
import { BrandMark } from "../../Components/BrandMark";
import { Button } from "../../Components/Button";
import { TextField } from "../../Components/Fields/TextField";
import { FormScrollView } from "../../Components/FormScrollView";
import { GradientBackground } from "../../Components/GradientBackground";
import { Icon } from "../../Components/Icon";
import { KeyboardAvoider } from "../../Components/KeyboardAvoider";
import { radius, spacing } from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errors";
import { useHardwareBack } from "../../Hooks/useHardwareBack";
import { useBiometricName, useLock, useLockoutSeconds } from "../../Hooks/useLock";
import { useTheme } from "../../Hooks/useTheme";
import { useVoiceOverAnnouncement } from "../../Hooks/useVoiceOverAnnouncement";
import { describeLockout, FORGOTTEN_PASSWORD_MESSAGE } from "./lockMessages";
import { useOnceActive } from "./useOnceActive";

const Notice = ({ icon, message, role }) => {
    const { colors } = useTheme();
    const isAlert = role === "alert";
    useVoiceOverAnnouncement(isAlert && message);

    return (
        <View
            role={role}
            aria-live={isAlert ? "polite" : undefined}
            style={[styles.notice, { backgroundColor: colors.headerTrack }]}
        >
            <Icon name={icon} tone="onHeader" size={16} />
            <AppText tone="onHeader" style={styles.noticeText}>
                {message}
            </AppText>
        </View>
    );
};

export const LockScreen = () => {
    const { lock, isBiometricEnabled } = useLock();
    const lockoutSeconds = useLockoutSeconds();
    const biometricName = useBiometricName();
    const { mutate: promptBiometrics } = useMutation({ mutationFn: lock.unlockWithBiometrics });
    const inputRef = useRef(null);
    const [password, setPassword] = useState("");
    const [isHelpShown, setIsHelpShown] = useState(false);
    const unlock = useMutation({
        mutationFn: () => lock.unlockWithPassword(password),
        onSettled: () => setPassword(""),
        gcTime: 0,
    });
    const isLockedOut = lockoutSeconds > 0 && !unlock.isPending;

    useHardwareBack(true, () => BackHandler.exitApp());
    // A field of the hidden screen must not keep the keyboard.
    useEffect(() => Keyboard.dismiss(), []);

    useOnceActive(() => (isBiometricEnabled ? promptBiometrics() : inputRef.current.focus()));

    const submitPassword = () => {
        if (password !== "" && !isLockedOut && !unlock.isPending) {
            unlock.mutate();
        }
    };

    return (
        <View style={StyleSheet.absoluteFill}>
            <GradientBackground />
            <KeyboardAvoider>
                <FormScrollView contentContainerStyle={styles.content}>
                    <BrandMark />
                    <AppText tone="onHeader" align="center" style={styles.prompt}>
                        Enter your password
                    </AppText>
                    <TextField
                        ref={inputRef}
                        aria-label="Password"
                        icon="lock"
                        isSecure
                        autoComplete="current-password"
                        returnKeyType="go"
                        submitBehavior="submit"
                        value={password}
                        onChange={setPassword}
                        onSubmitEditing={submitPassword}
                    />
                    {isLockedOut && (
                        <Notice
                            role="timer"
                            icon="clock"
                            message={describeLockout(lockoutSeconds)}
                        />
                    )}
                    {!isLockedOut && unlock.isError && password === "" && (
                        <Notice
                            role="alert"
                            icon="alert-circle"
                            message={getErrorMessage(unlock.error)}
                        />
                    )}
                    <Button
                        label="Unlock"
                        variant="onHeader"
                        isLoading={unlock.isPending}
                        isDisabled={isLockedOut}
                        onPress={submitPassword}
                    />
                    {isBiometricEnabled && biometricName && (
                        <Button
                            label={`Use ${biometricName}`}
                            variant="text"
                            tone="onHeader"
                            isDisabled={isLockedOut}
                            onPress={promptBiometrics}
                        />
                    )}
                    {isHelpShown ? (
                        <Notice role="alert" icon="info" message={FORGOTTEN_PASSWORD_MESSAGE} />
                    ) : (
                        <Button
                            label="Forgot your password?"
                            variant="text"
                            tone="onHeader"
                            onPress={() => setIsHelpShown(true)}
                        />
                    )}
                </FormScrollView>
            </KeyboardAvoider>
        </View>
    );
};

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: "center",
        alignSelf: "center",
        width: "100%",
        maxWidth: 420,
        gap: spacing.md,
        paddingHorizontal: spacing.xl + spacing.sm,
        paddingVertical: 3 * spacing.xl,
    },
    prompt: { marginBottom: spacing.md },
    notice: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        padding: spacing.md,
        borderRadius: radius.field,
    },
    noticeText: { flex: 1 },
});
