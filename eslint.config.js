const js = require("@eslint/js");
const jest = require("eslint-plugin-jest");
const react = require("eslint-plugin-react");
const reactHooks = require("eslint-plugin-react-hooks");
const globals = require("globals");

const TEST_FILES = ["**/*.test.{js,jsx}"];

// The directories of src/ from the top layer down. Each may import its own and later layers.
const LAYERS = [
    ["Routes"],
    ["Screens"],
    ["Components"],
    ["Hooks"],
    ["Stores"],
    ["Services"],
    ["Database", "Api"],
    ["Domain", "Config"],
];
const DIRECTORIES_WITHOUT_REACT = ["Services", "Database", "Api", "Domain"];

const PHONE_GLOBALS = [
    ...["__DEV__", "console", "queueMicrotask", "performance", "atob", "btoa", "TextEncoder"],
    ...["setTimeout", "clearTimeout", "setInterval", "clearInterval"],
    ...["requestAnimationFrame", "cancelAnimationFrame", "AbortController", "require"],
    ...["URL", "URLSearchParams", "Headers", "Request", "Response", "WebSocket", "XMLHttpRequest"],
];

const MISSING_ON_HERMES = [
    ...["toSorted", "toReversed", "toSpliced", "subtle"].map(property => ({ property })),
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Array", property: "fromAsync" },
    { object: "Promise", property: "withResolvers" },
    { object: "Uint8Array", property: "fromBase64" },
    { object: "AbortSignal", property: "timeout" },
].map(restriction => ({ ...restriction, message: "Hermes lacks this API." }));

const DATE_FNS_ROOT = {
    regex: "^date-fns$",
    message: "Import by subpath, such as date-fns/format: the root bundles every function.",
};
const DEV_DIRECTORY = { regex: "^(\\.\\.?/)+(dev|e2e)/", message: "The app never imports dev/." };
const PLATFORM_DIRECTORY = {
    regex: "^(\\.\\.?/)+Platform(/|$)",
    message: "Only index.js imports src/Platform. Use the platform object.",
};
const REACT = {
    regex: "^(react|react-native|@tanstack/react-query)$",
    message: "This layer holds no React.",
};
const APP_PATTERNS = [DATE_FNS_ROOT, DEV_DIRECTORY, PLATFORM_DIRECTORY];

const restrictImports = patterns => ({ "no-restricted-imports": ["error", { patterns }] });

const createLayerConfig = (directory, layerIndex) => {
    const higherLayers = {
        regex: `^(\\.\\./)+(${["App", ...LAYERS.slice(0, layerIndex).flat()].join("|")})(/|$)`,
        message: `src/${directory} may not import a higher layer; see docs/architecture.md.`,
    };
    const reactPatterns = DIRECTORIES_WITHOUT_REACT.includes(directory) ? [REACT] : [];
    return {
        files: [`src/${directory}/**/*.{js,jsx}`],
        ignores: TEST_FILES,
        rules: restrictImports([...APP_PATTERNS, higherLayers, ...reactPatterns]),
    };
};

module.exports = [
    { ignores: ["android/", "ios/", "server/", ".cache/", "coverage/", "playwright-report/"] },
    {
        files: ["**/*.{js,jsx,mjs}"],
        languageOptions: {
            sourceType: "module",
            parserOptions: { ecmaFeatures: { jsx: true } },
        },
        rules: {
            ...js.configs.recommended.rules,
            ...restrictImports([DATE_FNS_ROOT]),
            eqeqeq: ["error", "always", { null: "ignore" }],
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "no-var": "error",
            "prefer-const": "error",
        },
    },
    {
        files: ["index.js", "{src,dev}/**/*.{js,jsx}"],
        plugins: { react, "react-hooks": reactHooks },
        settings: { react: { version: "detect" } },
        rules: {
            ...react.configs.flat.recommended.rules,
            ...react.configs.flat["jsx-runtime"].rules,
            "react/no-unescaped-entities": "off",
            "react/prop-types": "off",
            "react-hooks/exhaustive-deps": "error",
            "react-hooks/rules-of-hooks": "error",
        },
    },
    {
        // DOM and Node globals, such as document, Buffer and TextDecoder, fail `no-undef` here.
        files: ["index.js", "src/**/*.{js,jsx}"],
        ignores: TEST_FILES,
        languageOptions: {
            globals: Object.fromEntries(PHONE_GLOBALS.map(name => [name, "readonly"])),
        },
        rules: {
            ...restrictImports(APP_PATTERNS),
            "no-restricted-properties": ["error", ...MISSING_ON_HERMES],
        },
    },
    { files: ["index.js"], rules: restrictImports([DATE_FNS_ROOT, DEV_DIRECTORY]) },
    ...LAYERS.flatMap((directories, layerIndex) =>
        directories.map(directory => createLayerConfig(directory, layerIndex)),
    ),
    {
        files: ["*.config.js", ".prettierrc.js", "{dev,e2e}/**/*.{js,jsx,mjs}", ...TEST_FILES],
        languageOptions: { globals: globals.node },
    },
    {
        files: ["{dev/preview,e2e}/**/*.{js,jsx}"],
        languageOptions: { globals: globals.browser },
    },
    { files: ["dev/**/*.{js,jsx}"], languageOptions: { globals: globals.jest } },
    {
        ...jest.configs["flat/recommended"],
        files: TEST_FILES,
        rules: {
            ...jest.configs["flat/recommended"].rules,
            "jest/expect-expect": ["error", { assertFunctionNames: ["expect*", "fc.assert"] }],
        },
    },
];
