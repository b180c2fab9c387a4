const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug id by which Sentry finds the source map of a bundle.
module.exports = getSentryExpoConfig(__dirname);
