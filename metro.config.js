const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!/^https?:\/\/./.test(apiUrl ?? '')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's address, such as https://api.example.com, got ${apiUrl}. For development, run \`npm run dev\`.`,
  );
}

const config = getDefaultConfig(__dirname);
// The address is inlined into the bundle, so a cached transform must not outlive it.
config.cacheVersion = apiUrl;

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
