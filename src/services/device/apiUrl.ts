import { NativeModules } from "react-native"

const DEVELOPMENT_API_PORT = 8000

/**
 * Returns `configuredUrl`, which every release build has. A debug build without
 * it uses the host that served its bundle, since `localhost` is the phone.
 */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) return configuredUrl.replace(/\/$/, "")
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL
  return bundleUrl.replace(/:\d+\/.*$/, `:${DEVELOPMENT_API_PORT}`)
}
