const resolveReactNative = require("@react-native/jest-preset/jest/resolver");

// Reanimated supports Jest in the non-native variants of these modules. From 4.9 on it publishes
// jest/resolver.js, which replaces this file.
const REANIMATED_MODULES = [
    ...["initializers", "mutables", "mappers", "updateProps", "util", "ConfigHelper"],
    ...["useAnimatedRef", "useAnimatedStyle", "css/component/AnimatedComponent"],
    ...["JSPropsUpdater", "UpdateLayoutAnimations", "WorkletEventHandler"],
];

const needsNonNativeVariant = (request, directory) =>
    `${directory} ${request}`.includes("react-native-worklets") ||
    (directory.includes("react-native-reanimated") &&
        REANIMATED_MODULES.some(name => request.endsWith(`/${name}`)));

module.exports = (request, options) => {
    const extensions = needsNonNativeVariant(request, options.basedir)
        ? options.extensions?.filter(extension => !extension.includes("native"))
        : options.extensions;
    return resolveReactNative(request, { ...options, extensions });
};
