const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")
const escapeRegExp = require("escape-string-regexp")

require("dotenv").config({ path: `${__dirname}/.env`, quiet: true })

const defaultConfig = getDefaultConfig(__dirname)
const { assetExts, sourceExts } = defaultConfig.resolver

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines API_URL, so a cached module is valid for one value only.
  cacheVersion: `API_URL=${process.env.API_URL ?? ""}`,
  transformer: {
    babelTransformerPath:
      require.resolve("react-native-svg-transformer/react-native"),
  },
  resolver: {
    assetExts: assetExts.filter((extension) => extension !== "svg"),
    sourceExts: [...sourceExts, "svg"],
    blockList: new RegExp(
      `^${escapeRegExp(__dirname)}/(server|dist|screenshots|test-results)(/|$)`
    ),
  },
})
