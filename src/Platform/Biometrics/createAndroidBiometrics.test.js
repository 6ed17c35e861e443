import { createAndroidBiometrics } from "./createAndroidBiometrics";

let promptModule;
let biometrics;

beforeEach(() => {
    promptModule = { authenticate: jest.fn() };
    biometrics = createAndroidBiometrics({ promptModule });
});

test("each authentication has the result of a new prompt", async () => {
    promptModule.authenticate.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    const results = [
        await biometrics.authenticate("Unlock"),
        await biometrics.authenticate("Unlock"),
    ];

    expect(results).toEqual([true, false]);
});

test("concurrent authentications share one prompt", async () => {
    promptModule.authenticate.mockResolvedValue(true);

    await Promise.all([biometrics.authenticate("Unlock"), biometrics.authenticate("Unlock")]);

    expect(promptModule.authenticate).toHaveBeenCalledTimes(1);
});

test("enrolling rejects when the prompt is cancelled", async () => {
    promptModule.authenticate.mockResolvedValue(false);

    await expect(biometrics.enroll()).rejects.toThrow("cancelled");
});
