import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import * as DocumentPicker from "@react-native-documents/picker";
import { AppState, NativeModules, Platform } from "react-native";
import { authorize } from "react-native-app-auth";
import BackgroundFetch from "react-native-background-fetch";
import { AndroidScoped, Dirs, FileSystem } from "react-native-file-access";
import ReactNativeFs from "react-native-fs";
import * as Keychain from "react-native-keychain";
import { getCountry, getCurrencies, uses24HourClock } from "react-native-localize";
import { open as openDatabase } from "react-native-nitro-sqlite";
import QuickCrypto from "react-native-quick-crypto";
import Share from "react-native-share";
import { WebView } from "react-native-webview";

import { buildConfig } from "../Config/buildConfig";
import { createAndroidAccess } from "./BackupDirectory/createAndroidAccess";
import { createBackupDirectory } from "./BackupDirectory/createBackupDirectory";
import { createIosAccess } from "./BackupDirectory/createIosAccess";
import { createAndroidBiometrics } from "./Biometrics/createAndroidBiometrics";
import { createIosBiometrics } from "./Biometrics/createIosBiometrics";
import { createAppState } from "./createAppState";
import { createBackgroundTasks } from "./createBackgroundTasks";
import { createCrypto } from "./createCrypto";
import { createDialogDateTimePicker, createInlineDateTimePicker } from "./createDateTimePicker";
import { createFilePicker } from "./createFilePicker";
import { createFiles } from "./createFiles";
import { createGoogleSignIn } from "./createGoogleSignIn";
import { createHttpSender } from "./createHttpSender";
import { createNetwork } from "./createNetwork";
import { createOauth } from "./createOauth";
import { createSecureStore } from "./createSecureStore";
import { createSharing } from "./createSharing";
import { createSqlite } from "./createSqlite";
import { createWebView } from "./createWebView";

const createFlags = storage => ({
    getFlag: key => storage.getItem(key),
    setFlag: (key, value) => storage.setItem(key, value),
});

const getLocale = () => ({
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0],
    uses24HourClock: uses24HourClock(),
});

const createDirectoryAccess = flags =>
    Platform.OS === "ios"
        ? createIosAccess({
              bookmarkModule: NativeModules.BookmarkAccess,
              fileAccess: FileSystem,
              flags,
              documentDirectory: Dirs.DocumentDir,
          })
        : createAndroidAccess({ fileAccess: FileSystem, appendPath: AndroidScoped.appendPath });

// The library is not linked on iOS (react-native.config.js), where importing it would throw.
const loadGoogleSignIn = () =>
    Platform.OS === "android"
        ? createGoogleSignIn(require("@react-native-google-signin/google-signin").GoogleSignin)
        : null;

/** Builds the platform object of docs/architecture.md from the native libraries. */
export const createNativePlatform = () => {
    const isIos = Platform.OS === "ios";
    const appState = createAppState(AppState);
    const files = createFiles({ fs: ReactNativeFs, fileAccess: FileSystem, os: Platform.OS });
    const flags = createFlags(createAsyncStorage("flags"));

    return {
        config: buildConfig,
        clock: { getTime: () => Date.now() },
        locale: { getLocale },
        sqlite: createSqlite(openDatabase),
        files,
        filePicker: createFilePicker({ picker: DocumentPicker, files }),
        backupDirectory: createBackupDirectory({
            picker: DocumentPicker,
            fileAccess: FileSystem,
            files,
            access: createDirectoryAccess(flags),
        }),
        sharing: createSharing({ share: Share, os: Platform.OS }),
        secureStore: createSecureStore(Keychain),
        biometrics: isIos
            ? createIosBiometrics(Keychain)
            : createAndroidBiometrics({
                  keychain: Keychain,
                  promptModule: NativeModules.BiometricPrompt,
              }),
        flags,
        crypto: createCrypto(QuickCrypto),
        appState,
        network: createNetwork({ netInfo: NetInfo, appState }),
        sendHttpRequest: createHttpSender(() => new XMLHttpRequest()),
        openWebSocket: url => new WebSocket(url),
        oauth: createOauth(authorize),
        googleSignIn: loadGoogleSignIn(),
        backgroundTasks: createBackgroundTasks(BackgroundFetch),
        components: {
            WebView: createWebView(WebView),
            DateTimePicker: isIos
                ? createInlineDateTimePicker(DateTimePicker)
                : createDialogDateTimePicker(DateTimePickerAndroid),
            isDateTimePickerInline: isIos,
        },
    };
};
