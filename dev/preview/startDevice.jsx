import { createRoot } from "react-dom/client";
import { SystemTextContext } from "../../src/Hooks/useSystemText";
import { createPreviewPlatform } from "./createPreviewPlatform";
import { loadFonts } from "./loadFonts";
import { readOptions } from "./readOptions";
import { seedFirstLaunch } from "./seedFirstLaunch";
import { createScaledText } from "./standIns/createScaledText";
import "./device.css";

const importApp = rootPath =>
    rootPath ? import(/* @vite-ignore */ `/${rootPath}`) : import("../../src/App");

const removeResetSwitch = () => {
    const url = new URL(location.href);
    url.searchParams.delete("reset");
    history.replaceState(null, "", url);
};

/** Runs the app as one device that fills the window. */
export const startDevice = async () => {
    const options = readOptions();
    removeResetSwitch();
    const [platform, { App }] = await Promise.all([
        createPreviewPlatform(options),
        importApp(options.rootPath),
        loadFonts(),
    ]);
    await seedFirstLaunch(platform, options.hasDemoData);

    // An error that the app's boundary catches is still a page error, which fails a test.
    const root = createRoot(document.getElementById("root"), {
        onCaughtError: error => reportError(error),
    });
    const app = <App platform={platform} />;
    root.render(
        options.textScale === 1 ? (
            app
        ) : (
            <SystemTextContext value={createScaledText(options.textScale)}>{app}</SystemTextContext>
        ),
    );
    // The shell and the Playwright fixtures reach the stand-ins' controls through this.
    window.preview = { platform };
};
