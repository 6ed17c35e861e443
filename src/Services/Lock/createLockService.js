import { createEmitter } from "../../Domain/createEmitter";
import { createSerialQueue } from "../../Domain/createSerialQueue";
import { UserFacingError } from "../../Domain/errors";
import { validatePassword } from "../../Domain/Forms/passwordRules";
import { createAttemptLimiter } from "./createAttemptLimiter";
import { hashPassword, isPasswordCorrect } from "./passwordHash";
import { watchAppDeparture } from "./watchAppDeparture";

const CREDENTIAL_KEY = "lockPassword";
const BIOMETRICS_KEY = "lockBiometrics";

/**
 * The password lock. `getState()` gives `{hasPassword, isLocked, isBiometricEnabled}`. Each call that
 * takes a password rejects with "wrong-password" or "lockout". When the secure store cannot be read,
 * creation rejects, so the app never opens by mistake.
 */
export const createLockService = async ({ platform, externalFlows }) => {
    const { secureStore, crypto, biometrics, appState } = platform;
    const limiter = await createAttemptLimiter(platform);
    const enqueue = createSerialQueue();
    const changes = createEmitter();
    let credential = await secureStore.getValue(CREDENTIAL_KEY);
    let state = {
        hasPassword: credential !== null,
        isLocked: credential !== null,
        isBiometricEnabled: (await secureStore.getValue(BIOMETRICS_KEY)) === true,
    };

    const setState = fields => {
        state = { ...state, ...fields };
        changes.emit();
    };

    const verifyPassword = async password => {
        if (limiter.getLockoutSeconds() > 0) {
            throw new UserFacingError("lockout", "Too many tries");
        }
        // Counted before the check, so that force-quitting during it gives no free try.
        await limiter.countFailure();
        if (!(await isPasswordCorrect(crypto, password, credential))) {
            throw new UserFacingError("wrong-password", "Wrong password");
        }
        await limiter.clearFailures();
    };

    const setPassword = async ({ password, currentPassword }) => {
        const message = validatePassword(password);
        if (message) {
            throw new UserFacingError("invalid-password", message);
        }
        if (credential) {
            await verifyPassword(currentPassword);
        }
        const nextCredential = await hashPassword(crypto, password);
        await secureStore.setValue(CREDENTIAL_KEY, nextCredential);
        credential = nextCredential;
        setState({ hasPassword: true });
    };

    const setBiometricEnabled = async isBiometricEnabled => {
        await externalFlows.run(isBiometricEnabled ? biometrics.enroll : biometrics.unenroll);
        await secureStore.setValue(BIOMETRICS_KEY, isBiometricEnabled);
        setState({ isBiometricEnabled });
    };

    const removePassword = async currentPassword => {
        await verifyPassword(currentPassword);
        await setBiometricEnabled(false);
        await secureStore.removeValue(CREDENTIAL_KEY);
        credential = null;
        setState({ hasPassword: false, isLocked: false });
    };

    const unlockWithPassword = async password => {
        await verifyPassword(password);
        // The seller may have left during the check; the app must then be locked on return.
        setState({ isLocked: appState.getState() === "background" });
    };

    const unlockWithBiometrics = async () => {
        const canTry = state.isBiometricEnabled && limiter.getLockoutSeconds() === 0;
        if (
            canTry &&
            (await externalFlows.run(() => biometrics.authenticate("Unlock Marginbook")))
        ) {
            await limiter.clearFailures();
            setState({ isLocked: false });
        }
    };

    return {
        getState: () => state,
        subscribe: changes.subscribe,
        getLockoutSeconds: limiter.getLockoutSeconds,
        /** Takes `{password, currentPassword}`; the second is needed once a password is set. */
        setPassword: passwords => enqueue(() => setPassword(passwords)),
        removePassword: password => enqueue(() => removePassword(password)),
        unlockWithPassword: password => enqueue(() => unlockWithPassword(password)),
        unlockWithBiometrics,
        setBiometricEnabled,
        stop: watchAppDeparture({ platform, externalFlows }, () =>
            setState({ isLocked: state.hasPassword }),
        ),
    };
};
