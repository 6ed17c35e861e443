import { createContext, useContext } from "react";
import { getSettings, updateSettings } from "../Database/settingsRepository";
import { useRecordsMutation, useRecordsQuery } from "./useRecords";

export const SettingsContext = createContext(null);

export const useSettingsQuery = () => useRecordsQuery(["settings"], getSettings);

/** Returns the current settings record, which is loaded before any screen is shown. */
export const useSettings = () => useContext(SettingsContext);

/** Returns a mutation that takes the settings fields to change. */
export const useUpdateSettings = () => useRecordsMutation(updateSettings);
