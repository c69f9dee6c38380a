const { withWorkspace } = require('@companion/config/metro.cjs');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { buildViewerPage } = require('./src/device/pdf-viewer/page/build.cjs');

buildViewerPage();

const config = withWorkspace(getDefaultConfig(__dirname), getConfig(__dirname, { skipPlugins: true }).exp);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true });
