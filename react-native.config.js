module.exports = {
    dependencies: {
        // iOS signs in to Google through react-native-app-auth.
        "@react-native-google-signin/google-signin": { platforms: { ios: null } },
    },
};
