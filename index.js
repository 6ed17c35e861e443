// Defines `crypto.getRandomValues`, which nanoid needs, so it has to be the first import.
import "react-native-get-random-values";

import { AppRegistry } from "react-native";
import BackgroundFetch from "react-native-background-fetch";

import { name as appName } from "./app.json";
import { App } from "./src/App";
import { registerHeadlessTask } from "./src/Platform/createBackgroundTasks";
import { createNativePlatform } from "./src/Platform/createNativePlatform";
import { runBackgroundTask } from "./src/Services/startServices";

const platform = createNativePlatform();

const Root = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(BackgroundFetch, () => runBackgroundTask(platform));
