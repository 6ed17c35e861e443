import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export const findChromium = () => {
    const candidates = process.env.PATH.split(delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => join(directory, name)),
    );
    const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (path === undefined) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
    }
    return path;
};
