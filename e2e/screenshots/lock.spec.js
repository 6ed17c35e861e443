import { test } from "../support/fixtures";
import { enterWrongPasswords, setPassword } from "../support/lockActions";
import { getButton } from "../support/locators";
import { captureScreen } from "./captureScreen";

test("password and lock", async ({ page, openApp }) => {
    const device = await openApp();
    await setPassword(page);
    await getButton(page, "Password, On").click();
    await captureScreen(page, "password");
    await device.relaunch();
    await getButton(page, "Unlock").waitFor();
    await captureScreen(page, "lock");
    await enterWrongPasswords(page, 5);
    await captureScreen(page, "lock-lockout");
});
