// Metro's transformer for phoneBundles.ts. Metro would otherwise compile every module once for iOS and again for Android.
const { unstable_transformerPath } = require('expo/metro-config');

const expo = require(unstable_transformerPath);

// Expo's Babel preset tells the two apart only where a module names one of these.
const PLATFORM_CODE = /Platform|EXPO_OS|@expo\/ui/;

const compiled = new Map();

async function transform(config, root, file, data, options) {
  const compile = () => expo.transform(config, root, file, data, options);
  if (options.type === 'asset' || PLATFORM_CODE.test(data)) return compile();
  const key = JSON.stringify([file, data.toString(), { ...options, platform: null }]);
  if (!compiled.has(key)) compiled.set(key, compile());
  return structuredClone(await compiled.get(key));
}

module.exports = { ...expo, transform };
