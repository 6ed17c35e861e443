const ES_MODULE_PACKAGES = [
    "react-native[^/]*",
    "@react-native[^/]*",
    "@react-navigation",
    "@shopify/flash-list",
    "@exodus/bytes",
    "nanoid",
];

const shared = {
    transform: { "\\.(js|jsx|mjs|ts|tsx)$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpJest.js"],
};

module.exports = {
    testTimeout: 60000,
    projects: [
        { ...shared, displayName: "logic", testEnvironment: "node", testMatch: ["**/*.test.js"] },
        {
            ...shared,
            displayName: "components",
            preset: "@react-native/jest-preset",
            resolver: "<rootDir>/dev/testing/resolveForJest.js",
            setupFiles: [
                "react-native-gesture-handler/jestSetup.js",
                "@shopify/flash-list/jestSetup.js",
            ],
            setupFilesAfterEnv: [
                ...shared.setupFilesAfterEnv,
                "<rootDir>/dev/testing/setUpComponentTests.js",
            ],
            testMatch: ["**/*.test.jsx"],
        },
    ],
};
