import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../Components/Card";
import { ListRow } from "../../Components/ListRow";
import { Section } from "../../Components/Section";
import { SwitchRow } from "../../Components/SwitchRow";
import { useBiometricName, useLock } from "../../Hooks/useLock";
import { showToast } from "../../Stores/toastStore";

export const SecuritySection = () => {
    const navigation = useNavigation();
    const { lock, hasPassword, isBiometricEnabled } = useLock();
    const biometricName = useBiometricName();

    const changeBiometrics = isEnabled =>
        lock.setBiometricEnabled(isEnabled).catch(() =>
            showToast({
                message: `Unlock with ${biometricName} was not changed`,
                isError: true,
            }),
        );

    return (
        <Section title="Security">
            <ListCard>
                <ListRow
                    icon="lock"
                    tone="loss"
                    title="Password"
                    value={hasPassword ? "On" : "Off"}
                    onPress={() => navigation.navigate("Password")}
                />
                {hasPassword && biometricName && (
                    <SwitchRow
                        icon="smile"
                        tone="loss"
                        title={`Unlock with ${biometricName}`}
                        value={isBiometricEnabled}
                        onChange={changeBiometrics}
                    />
                )}
            </ListCard>
        </Section>
    );
};
