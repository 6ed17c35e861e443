import { createContext, useContext } from "react";

export const PlatformContext = createContext(null);
export const ServicesContext = createContext(null);

/** Returns the adapters that the entry point handed to `App`. */
export const usePlatform = () => useContext(PlatformContext);

/** Returns the result of `startServices`. */
export const useServices = () => useContext(ServicesContext);
