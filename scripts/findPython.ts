import { spawnSync } from "node:child_process"

import { SERVER_DIRECTORY } from "./paths"

/** Returns the interpreter path of the Poetry environment of `serverDirectory`. */
export function findPython(serverDirectory = SERVER_DIRECTORY): string {
  const { status, stdout } = spawnSync(
    "poetry",
    ["run", "python", "-c", "import django, sys; print(sys.executable)"],
    { cwd: serverDirectory, encoding: "utf8" }
  )
  if (status !== 0) {
    throw new Error(
      `The server's packages are missing. With Poetry 2.2 or later, run: poetry -C "${serverDirectory}" install`
    )
  }
  return stdout.trim()
}
