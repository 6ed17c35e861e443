import { expect } from "./fixtures";
import { fillFields, getButton, getTextbox } from "./locators";

export const TEST_PASSWORD = "kiln-1280";

/** Sets TEST_PASSWORD from the home screen and stays on Settings. */
export const setPassword = async page => {
    await getButton(page, "Settings").click();
    await getButton(page, "Password, Off").click();
    await fillFields(page, { "New password": TEST_PASSWORD, "Repeat the password": TEST_PASSWORD });
    await getButton(page, "Set password").click();
    await expect(getButton(page, "Password, On")).toBeVisible();
};

export const enterPassword = async (page, password = TEST_PASSWORD) => {
    await getTextbox(page, "Password").fill(password);
    await getButton(page, "Unlock").click();
};

export const enterWrongPasswords = async (page, count) => {
    for (let attempt = 0; attempt < count; attempt += 1) {
        await enterPassword(page, "wrong");
        await expect(getTextbox(page, "Password")).toHaveValue("");
    }
};
