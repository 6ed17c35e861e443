import { ChannelFeesScreen } from "./ChannelFeesScreen";
import { SettingsScreen } from "./SettingsScreen";

export const SETTINGS_ROUTES = { Settings: SettingsScreen, ChannelFees: ChannelFeesScreen };
