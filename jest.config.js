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
    testTimeout: 30000,
    projects: [
        { ...shared, displayName: "logic", testEnvironment: "node", testMatch: ["**/*.test.js"] },
        {
            ...shared,
            displayName: "components",
            preset: "@react-native/jest-preset",
            testMatch: ["**/*.test.jsx"],
        },
    ],
};
