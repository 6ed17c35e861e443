import { createHttpSender } from "../../src/Platform/createHttpSender";
import { createAppState } from "../standIns/createAppState";
import { createBackgroundTasks } from "../standIns/createBackgroundTasks";
import { createBackupDirectory } from "../standIns/createBackupDirectory";
import { createBiometrics } from "../standIns/createBiometrics";
import { createClock } from "../standIns/createClock";
import { createFilePicker } from "../standIns/createFilePicker";
import { createFlags } from "../standIns/createFlags";
import { createNetwork, createWebSocketOpener, requireNetwork } from "../standIns/createNetwork";
import { createOauth } from "../standIns/createOauth";
import { createSecureStore } from "../standIns/createSecureStore";
import { createSharing } from "../standIns/createSharing";
import { createPreviewConfig } from "./createPreviewConfig";
import { browserCrypto } from "./standIns/browserCrypto";
import { DialogDateTimePicker, InlineDateTimePicker } from "./standIns/DateTimePicker";
import { showFilePicker } from "./standIns/showFilePicker";
import { showSignInPopup } from "./standIns/showSignInPopup";
import { showBiometricPrompt, showDirectoryPicker, showShareSheet } from "./standIns/systemDialogs";
import { WebView } from "./standIns/WebView";
import { addSqliteFaults } from "./storage/addSqliteFaults";
import { createWebStore } from "./storage/createWebStore";
import { openDeviceStorage } from "./storage/openDeviceStorage";

const createPageAppState = () => {
    const appState = createAppState();
    document.addEventListener("visibilitychange", () =>
        appState.setState(document.hidden ? "background" : "active"),
    );
    return appState;
};

const createPageNetwork = () => {
    const network = createNetwork();
    window.addEventListener("online", () => network.setOnline(true));
    window.addEventListener("offline", () => network.setOnline(false));
    return network;
};

// A stopped clock lasts as long as the tab, so that it survives a reload.
const createPageClock = (storageName, time) => {
    const store = createWebStore(sessionStorage, `${storageName}/clock`);
    const clock = createClock(store);
    if (time !== null && store.get("time") === undefined) {
        clock.setTime(time);
    }
    return clock;
};

/** Builds the platform object for the browser from the result of `readOptions`. */
export const createPreviewPlatform = async options => {
    const { deviceName, hasDemoData, shouldReset, isDateTimePickerInline } = options;
    const storageName = `${encodeURIComponent(deviceName)}-${hasDemoData ? "demo" : "empty"}`;
    const createStore = member => createWebStore(localStorage, `${storageName}/${member}`);
    if (shouldReset) {
        createWebStore(localStorage, storageName).clear();
    }

    const { sqlite, files } = await openDeviceStorage(storageName, shouldReset);
    const clock = createPageClock(storageName, options.time);
    const network = createPageNetwork();

    return {
        config: createPreviewConfig(options),
        clock,
        locale: {
            getLocale: () => ({ countryCode: "US", currencyCode: "USD", uses24HourClock: false }),
        },
        sqlite: addSqliteFaults(sqlite, createWebStore(sessionStorage, `${storageName}/sqlite`)),
        files,
        filePicker: createFilePicker({ files, showPicker: showFilePicker }),
        backupDirectory: createBackupDirectory({
            files,
            path: "/backups",
            store: createStore("backupDirectory"),
            showPicker: showDirectoryPicker,
        }),
        sharing: createSharing({ files, showSheet: showShareSheet }),
        secureStore: createSecureStore(createStore("secureStore")),
        biometrics: createBiometrics({
            store: createStore("biometrics"),
            showPrompt: showBiometricPrompt,
        }),
        flags: createFlags(createStore("flags")),
        crypto: browserCrypto,
        appState: createPageAppState(),
        network,
        sendHttpRequest: requireNetwork(
            network,
            createHttpSender(() => new XMLHttpRequest()),
        ),
        openWebSocket: createWebSocketOpener(network, WebSocket),
        oauth: createOauth({ crypto: browserCrypto, showSignInPage: showSignInPopup }),
        googleSignIn: null,
        backgroundTasks: createBackgroundTasks(),
        components: {
            WebView,
            DateTimePicker: isDateTimePickerInline ? InlineDateTimePicker : DialogDateTimePicker,
            isDateTimePickerInline,
        },
    };
};
