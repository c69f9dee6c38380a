const { withWorkspace } = require('@companion/config/metro.cjs');
const { withSentryFeedbackResolver, withSentryResolver } = require('@sentry/react-native/metro');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { withSlimLibraries } = require('./slim-libraries/index.cjs');
const { buildViewerPage } = require('./src/device/pdf-viewer/page/build.cjs');

buildViewerPage();

const config = withWorkspace(getDefaultConfig(__dirname), getConfig(__dirname, { skipPlugins: true }).exp);

// Sentry's session replay and feedback form for browsers are never used.
const withLessSentry = withSentryFeedbackResolver(withSentryResolver(withSlimLibraries(config), false), false);

module.exports = withNativeWind(withLessSentry, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
