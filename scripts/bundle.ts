// Builds the release bundle of each phone platform into dist/, and checks it.
import { execFileSync } from "node:child_process"
import { mkdirSync, readFileSync, statSync } from "node:fs"

import dotenv from "dotenv"

import { findDevelopmentModules } from "./findDevelopmentModules"

const MAX_BYTECODE_BYTES = 6_500_000

// Hermes ships no compiler for Linux on Arm.
const HERMESC_DIRECTORIES: Record<string, string> = {
  "darwin-arm64": "osx-bin",
  "darwin-x64": "osx-bin",
  "linux-x64": "linux64-bin",
}

function buildBundle(platform: string): string {
  const outputDirectory = `dist/${platform}`
  const bundlePath = `${outputDirectory}/index.bundle`
  mkdirSync(outputDirectory, { recursive: true })
  execFileSync(
    "react-native",
    [
      "bundle",
      `--platform=${platform}`,
      "--entry-file=index.js",
      "--dev=false",
      "--minify=false",
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: ["ignore", "ignore", "inherit"] }
  )
  return bundlePath
}

function checkModules(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"))
  const modulePaths = findDevelopmentModules(sources)
  if (modulePaths.length > 0) {
    throw new Error(
      `${bundlePath} contains development modules:\n${modulePaths.join("\n")}`
    )
  }
}

function compileBundle(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`
  const hermescDirectory = HERMESC_DIRECTORIES[host]
  if (!hermescDirectory) {
    console.warn(`${bundlePath} is not compiled: no hermesc for ${host}`)
    return
  }

  const bytecodePath = `${bundlePath}.hbc`
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${hermescDirectory}/hermesc`,
    [
      "-O",
      "-w",
      "-emit-binary",
      "-out",
      bytecodePath,
      bundlePath,
      "-output-source-map",
    ],
    { stdio: "inherit" }
  )
  const byteCount = statSync(bytecodePath).size
  console.log(`${bytecodePath}: ${(byteCount / 1_000_000).toFixed(2)} MB`)
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`)
  }
}

dotenv.config({ quiet: true })
if (!process.env.API_URL) {
  console.error("Set API_URL to the server's address, in the shell or in .env.")
  process.exit(1)
}

for (const platform of ["ios", "android"]) {
  const bundlePath = buildBundle(platform)
  checkModules(bundlePath)
  compileBundle(bundlePath)
}
