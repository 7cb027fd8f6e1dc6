import path from "node:path"

import { ROOT_DIRECTORY } from "./paths"

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|src\/.*__tests__|node_modules\/(react-native-web|react-dom))\//

/** Returns those of `modulePaths` that must not be in a phone bundle. */
export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths
    .map((modulePath) => path.relative(ROOT_DIRECTORY, modulePath))
    .filter((relativePath) => DEVELOPMENT_PATH_PATTERN.test(relativePath))
}
