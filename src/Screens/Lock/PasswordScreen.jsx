import { useState } from "react";
import { Banner } from "../../Components/Banner";
import { Button } from "../../Components/Button";
import { ControlledField } from "../../Components/Fields/ControlledField";
import { SubmitErrorBanner } from "../../Components/Fields/SubmitErrorBanner";
import { Header } from "../../Components/Header";
import { Screen } from "../../Components/Screen";
import { SegmentedControl } from "../../Components/SegmentedControl";
import {
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    validateNewPassword,
} from "../../Domain/Forms/passwordRules";
import { useLock, useLockoutSeconds } from "../../Hooks/useLock";
import { useValidatedForm } from "../../Hooks/useValidatedForm";
import { showToast } from "../../Stores/toastStore";
import { describeLockout, FORGOTTEN_PASSWORD_MESSAGE } from "./lockMessages";

const MODES = {
    set: { submitLabel: "Set password", doneMessage: "Password set" },
    change: { submitLabel: "Change password", doneMessage: "Password changed" },
    remove: { submitLabel: "Remove password", doneMessage: "Password removed" },
};

const MODE_OPTIONS = [
    { value: "change", label: "Change" },
    { value: "remove", label: "Remove" },
];

/** Sets a password, or changes or removes the current one. */
export const PasswordScreen = ({ navigation }) => {
    const { lock, hasPassword } = useLock();
    const lockoutSeconds = useLockoutSeconds();
    const [mode, setMode] = useState(hasPassword ? "change" : "set");
    const asksCurrent = mode !== "set";
    const asksNew = mode !== "remove";

    const form = useValidatedForm({
        defaultValues: { currentPassword: "", password: "", confirmation: "" },
        validate: values => ({
            ...(asksCurrent &&
                !values.currentPassword && { currentPassword: "Enter your password" }),
            ...(asksNew && validateNewPassword(values)),
        }),
        fieldsByErrorCode: { "wrong-password": "currentPassword", lockout: "currentPassword" },
        onSubmit: async values => {
            await (asksNew
                ? lock.setPassword(values)
                : lock.removePassword(values.currentPassword));
            showToast({ message: MODES[mode].doneMessage });
            navigation.goBack();
        },
    });
    const isLockedOut = lockoutSeconds > 0 && !form.isSubmitting;

    const footer = (
        <>
            <SubmitErrorBanner error={form.submitError} />
            {isLockedOut && (
                <Banner variant="error" icon="clock" title={describeLockout(lockoutSeconds)} />
            )}
            <Button
                label={MODES[mode].submitLabel}
                variant={asksNew ? "primary" : "danger"}
                isLoading={form.isSubmitting}
                isDisabled={isLockedOut}
                onPress={form.submit}
            />
        </>
    );

    return (
        <Screen header={<Header title="Password" onBack={navigation.goBack} />} footer={footer}>
            {asksCurrent && (
                <>
                    <SegmentedControl
                        label="Action"
                        options={MODE_OPTIONS}
                        value={mode}
                        onChange={setMode}
                    />
                    <ControlledField
                        form={form}
                        name="currentPassword"
                        label="Current password"
                        autoComplete="current-password"
                        isSecure
                        nextName={asksNew ? "password" : undefined}
                        isLast={!asksNew}
                    />
                </>
            )}
            {asksNew && (
                <>
                    <ControlledField
                        form={form}
                        name="password"
                        label="New password"
                        hint={`${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`}
                        autoComplete="new-password"
                        isSecure
                        nextName="confirmation"
                    />
                    <ControlledField
                        form={form}
                        name="confirmation"
                        label="Repeat the password"
                        autoComplete="new-password"
                        isSecure
                        isLast
                    />
                    <Banner
                        variant="warning"
                        title="Keep it somewhere safe"
                        message={FORGOTTEN_PASSWORD_MESSAGE}
                    />
                </>
            )}
        </Screen>
    );
};
