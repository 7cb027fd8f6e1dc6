import path from "node:path"
import { findDevelopmentModules } from "../findDevelopmentModules"
import { ROOT_DIRECTORY } from "../paths"

function findModules(relativePath) {
  return findDevelopmentModules([path.join(ROOT_DIRECTORY, relativePath)])
}

test.each([
  "dev/accounts.json",
  "test/fakeDevice.tsx",
  "src/utils/__tests__/fixtures.ts",
  "node_modules/react-native-web/dist/index.js",
])("%s is rejected in a phone bundle", (relativePath) => {
  expect(findModules(relativePath)).toEqual([relativePath])
})

test.each([
  "src/services/device/photos.ts",
  "node_modules/react-native-webview/index.js",
])("%s is allowed in a phone bundle", (relativePath) => {
  expect(findModules(relativePath)).toEqual([])
})
