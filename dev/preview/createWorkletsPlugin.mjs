import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { transformSync } from "@babel/core";

const PLUGIN_VERSION = createRequire(import.meta.url)("react-native-worklets/package.json").version;

const DEPENDENCY_PATH = /\/(node_modules|\.cache)\//;
const WORKLET_LIBRARY_PATH = /node_modules\/react-native-(reanimated|gesture-handler|worklets)\//;
const WORKLET_LIBRARY_IMPORT = /react-native-(reanimated|gesture-handler|worklets)|["']worklet["']/;
const WORKLET_USE = /worklet|useAnimated|useDerivedValue|Gesture|with(Timing|Spring|Decay)|OnUI/;

const containsWorklets = (code, path) =>
    WORKLET_LIBRARY_PATH.test(path)
        ? WORKLET_USE.test(code)
        : !DEPENDENCY_PATH.test(path) && WORKLET_LIBRARY_IMPORT.test(code);

const compileWorklets = (code, path) => {
    const result = transformSync(code, {
        filename: path,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ["jsx"] },
        plugins: ["react-native-worklets/plugin"],
    });
    return { code: result.code, map: result.map };
};

/**
 * A Vite plugin that runs the one Babel plugin that Reanimated needs. That takes most of a build's
 * time, so the results are kept in `cacheDirectory`.
 */
export const createWorkletsPlugin = cacheDirectory => ({
    name: "worklets",
    enforce: "pre",
    transform(code, id) {
        const [path] = id.split("?");
        if (!/\.jsx?$/.test(path) || !containsWorklets(code, path)) {
            return null;
        }
        const inputs = JSON.stringify([PLUGIN_VERSION, process.env.NODE_ENV, path, code]);
        const cachePath = join(cacheDirectory, createHash("sha256").update(inputs).digest("hex"));
        if (!existsSync(cachePath)) {
            mkdirSync(cacheDirectory, { recursive: true });
            writeFileSync(cachePath, JSON.stringify(compileWorklets(code, path)));
        }
        return JSON.parse(readFileSync(cachePath, "utf8"));
    },
});
