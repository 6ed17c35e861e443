import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { nodeCrypto } from "../../../dev/testing/nodeCrypto";
import { createExternalFlows } from "../externalFlows";
import { createLockService } from "./createLockService";

const PASSWORD = "kiln-1280";

/** One PBKDF2 round keeps these tests quick; passwordHash.test.js covers the real count. */
const FAST_CRYPTO = {
    ...nodeCrypto,
    derivePbkdf2Hex: (password, salt) => nodeCrypto.derivePbkdf2Hex(password, salt, 1),
};

let platform;
let externalFlows;
let lock;

const restartLockService = async () => {
    lock?.stop();
    lock = await createLockService({ platform, externalFlows });
};

const enterWrongPasswords = async count => {
    for (let attempt = 0; attempt < count; attempt += 1) {
        await expect(lock.unlockWithPassword("wrong")).rejects.toMatchObject({
            code: "wrong-password",
        });
    }
};

const stayInBackground = durationMs => {
    platform.appState.setState("background");
    platform.clock.advance(durationMs);
    platform.appState.setState("active");
};

beforeEach(async () => {
    platform = createTestPlatform({ crypto: FAST_CRYPTO });
    platform.clock.setTime("2027-01-10T12:00:00Z");
    externalFlows = createExternalFlows();
    await restartLockService();
    await lock.setPassword({ password: PASSWORD });
});

test("the app is locked at launch", async () => {
    await restartLockService();
    expect(lock.getState().isLocked).toBe(true);
});

test("an unreadable secure store fails the launch instead of unlocking", async () => {
    platform.secureStore.setReadable(false);
    await expect(restartLockService()).rejects.toThrow("secure store is unavailable");
});

test.each(["abc", "a".repeat(33)])("the new password %j is refused", async password => {
    await expect(lock.setPassword({ password, currentPassword: PASSWORD })).rejects.toMatchObject({
        code: "invalid-password",
    });
});

test("a change replaces the old password", async () => {
    await lock.setPassword({ password: "wrong-no-more", currentPassword: PASSWORD });
    await expect(lock.unlockWithPassword(PASSWORD)).rejects.toMatchObject({
        code: "wrong-password",
    });
});

test("after removal the app launches unlocked", async () => {
    await lock.removePassword(PASSWORD);
    await restartLockService();
    expect(lock.getState()).toMatchObject({ hasPassword: false, isLocked: false });
});

describe("leaving the app", () => {
    test("locks it", () => {
        stayInBackground(1);
        expect(lock.getState().isLocked).toBe(true);
    });

    test.each([
        [60_000, false],
        [60_001, true],
        [-1, true],
    ])("for %i ms in a picker that it opened gives isLocked %s", async (durationMs, expected) => {
        await externalFlows.run(async () => stayInBackground(durationMs));
        expect(lock.getState().isLocked).toBe(expected);
    });

    test("during the password check keeps it locked", async () => {
        const unlocking = lock.unlockWithPassword(PASSWORD);
        platform.appState.setState("background");
        await unlocking;
        expect(lock.getState().isLocked).toBe(true);
    });
});

describe("the lockout", () => {
    test("refuses even the correct password", async () => {
        await enterWrongPasswords(5);
        platform.clock.advance(29_999);
        await expect(lock.unlockWithPassword(PASSWORD)).rejects.toMatchObject({ code: "lockout" });
    });

    test("survives a force-quit", async () => {
        await enterWrongPasswords(5);
        await restartLockService();
        expect(lock.getLockoutSeconds()).toBe(30);
    });

    test("counts failures from before a force-quit", async () => {
        await enterWrongPasswords(4);
        await restartLockService();
        await enterWrongPasswords(1);
        expect(lock.getLockoutSeconds()).toBe(30);
    });

    test("counts wrong passwords given to remove the password", async () => {
        await enterWrongPasswords(4);
        await lock.removePassword("wrong").catch(() => {});
        expect(lock.getLockoutSeconds()).toBe(30);
    });

    test("does not follow a correct fifth try", async () => {
        await enterWrongPasswords(4);
        await lock.unlockWithPassword(PASSWORD);
        expect(lock.getLockoutSeconds()).toBe(0);
    });

    test("is not prolonged by a clock that was set back", async () => {
        await enterWrongPasswords(5);
        platform.clock.setTime("2026-01-10T12:00:00Z");
        expect(lock.getLockoutSeconds()).toBe(30);
    });
});

describe("biometric unlock", () => {
    beforeEach(async () => {
        await lock.setBiometricEnabled(true);
        await restartLockService();
    });

    test.each([true, false])(
        "with isRecognized %s opens the app only when recognized",
        async isRecognized => {
            platform.biometrics.queueResult(isRecognized);
            await lock.unlockWithBiometrics();
            expect(lock.getState().isLocked).toBe(!isRecognized);
        },
    );

    test("is turned off with the password", async () => {
        await lock.removePassword(PASSWORD);
        await restartLockService();
        expect(lock.getState().isBiometricEnabled).toBe(false);
    });
});
