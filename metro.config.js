const { getDefaultConfig } = require('@react-native/metro-config');

// expo-image needs babel-preset-expo, but nothing from Expo's Metro set-up.
module.exports = getDefaultConfig(__dirname);
