const ATTEMPTS_KEY = "lockAttempts";
const ATTEMPTS_PER_LOCKOUT = 5;
const LOCKOUT_MS = 30_000;
const NO_ATTEMPTS = { failedCount: 0, lockUntil: null };

/** Counts wrong passwords in the secure store, and imposes a lockout after every fifth. */
export const createAttemptLimiter = async ({ secureStore, clock }) => {
    let attempts = (await secureStore.getValue(ATTEMPTS_KEY)) ?? NO_ATTEMPTS;

    const storeAttempts = async nextAttempts => {
        await secureStore.setValue(ATTEMPTS_KEY, nextAttempts);
        attempts = nextAttempts;
    };

    const createLockUntil = () => new Date(clock.getTime() + LOCKOUT_MS).toISOString();

    const getRemainingMs = () =>
        attempts.lockUntil ? Math.max(0, new Date(attempts.lockUntil) - clock.getTime()) : 0;

    return {
        getLockoutSeconds: () => {
            // A clock that was set back must not prolong the lockout.
            if (getRemainingMs() > LOCKOUT_MS) {
                attempts = { ...attempts, lockUntil: createLockUntil() };
            }
            return Math.ceil(getRemainingMs() / 1000);
        },
        countFailure: () => {
            const failedCount = attempts.failedCount + 1;
            const lockUntil = failedCount % ATTEMPTS_PER_LOCKOUT === 0 ? createLockUntil() : null;
            return storeAttempts({ failedCount, lockUntil });
        },
        clearFailures: () => storeAttempts(NO_ATTEMPTS),
    };
};
