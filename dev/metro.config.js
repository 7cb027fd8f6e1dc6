// The app's Metro configuration plus the browser preview. Phone bundles resolve
// exactly as they do without this file.
const { createReadStream } = require("node:fs")
const path = require("node:path")

const { mergeConfig } = require("@react-native/metro-config")

const appConfig = require("../metro.config")

// Only the renderer is mapped. dev/index.tsx hands every stand-in to <App>.
const WEB_RENDERER_MODULES = {
  "react-native": "react-native-web",
  "react-native/Libraries/Image/AssetRegistry":
    "react-native-web/dist/modules/AssetRegistry",
}

const PAGE_FILES = {
  "/preview": "frame/index.html",
  "/preview/app": "index.html",
}

function resolveRequest(context, moduleName, platform) {
  if (platform !== "web") {
    return context.resolveRequest(context, moduleName, platform)
  }
  return context.resolveRequest(
    {
      ...context,
      mainFields: ["browser", "module", "main"],
      preferNativePlatform: false,
      unstable_conditionNames: ["browser"],
    },
    WEB_RENDERER_MODULES[moduleName] ?? moduleName,
    platform
  )
}

function addPreviewPages(metroMiddleware) {
  return (request, response, next) => {
    const [pathname] = request.url.split("?")
    const pageFile = PAGE_FILES[pathname]
    if (!pageFile) {
      return metroMiddleware(request, response, next)
    }
    response.setHeader("Content-Type", "text/html; charset=utf-8")
    createReadStream(path.join(__dirname, pageFile)).pipe(response)
  }
}

module.exports = mergeConfig(appConfig, {
  resolver: {
    platforms: [...appConfig.resolver.platforms, "web"],
    sourceExts: [...appConfig.resolver.sourceExts, "css", "mjs"],
    resolveRequest,
  },
  transformer: { babelTransformerPath: require.resolve("./cssTransformer") },
  server: { enhanceMiddleware: addPreviewPages },
})
