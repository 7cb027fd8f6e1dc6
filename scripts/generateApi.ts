// Writes server/openapi.yaml and the app's API types. With --check, writes
// nothing and fails if either file is stale.
import { execFileSync } from "node:child_process"
import { existsSync, readFileSync, writeFileSync } from "node:fs"
import { parseArgs } from "node:util"

const { values: options } = parseArgs({
  options: { check: { type: "boolean", default: false } },
})

function readOutput(command: string, args: string[], input = ""): string {
  return execFileSync(command, args, {
    input,
    encoding: "utf8",
    maxBuffer: Infinity,
  })
}

function updateFile(filePath: string, content: string): void {
  if (existsSync(filePath) && readFileSync(filePath, "utf8") === content) {
    return
  }
  if (options.check) {
    console.error(`${filePath} is stale. Run: npm run generate:api`)
    process.exitCode = 1
  } else {
    writeFileSync(filePath, content)
  }
}

// config.urls excludes the routes that only the dev settings add.
const schema = readOutput("npm", [
  ...["run", "--silent", "manage", "--"],
  ...["spectacular", "--urlconf", "config.urls"],
  ...(options.check ? ["--validate", "--fail-on-warn"] : []),
])
updateFile("server/openapi.yaml", schema)

// A request field that has a default stays optional.
const types = readOutput(
  "openapi-typescript",
  ["--default-non-nullable", "false"],
  schema
)
updateFile("src/services/api/schema.d.ts", types)
