const { readdirSync } = require("node:fs")

// Metro doesn't tree-shake, so each of these imports would bundle its whole package.
const BARREL_IMPORTS = [
  ["lucide-react-native", "lucide-react-native/icons/<name>"],
  ["date-fns", "date-fns/<name>"],
  ["date-fns/locale", "date-fns/locale/<name>"],
  ["react-native-calendars", "react-native-calendars/src/calendar"],
  ["zod", "zod/v3"],
].map(([name, replacement]) => ({
  name,
  message: `Import from ${replacement}.`,
  allowTypeImports: true,
}))

// The restricted APIs exist in Node and Chromium, so no test detects their absence.
const MISSING_ON_PHONES = "React Native or Hermes lacks it."
const MISSING_PROPERTIES = [
  ["AbortSignal", "any"],
  ["AbortSignal", "timeout"],
  ["Intl", "DisplayNames"],
  ["Intl", "ListFormat"],
  ["Intl", "RelativeTimeFormat"],
  ["Intl", "Segmenter"],
  ["Intl", "supportedValuesOf"],
  ["formData", "set"],
  ["response", "body"],
].map(([object, property]) => ({
  object,
  property,
  message: MISSING_ON_PHONES,
}))
const MISSING_GLOBALS = [
  "Buffer",
  "crypto",
  "document",
  "localStorage",
  "structuredClone",
].map((name) => ({ name, message: MISSING_ON_PHONES }))

const SCREEN_AREAS = readdirSync(`${__dirname}/src/screens`)

/** Returns the override that forbids `files` to import from the screens of `areas`. */
function restrictScreenImports(files, areas) {
  const group = areas.flatMap((area) => [
    `**/screens/${area}/**`,
    `**/../${area}/**`,
  ])
  const message = "Move shared code to components/, hooks/ or utils/."
  return {
    files,
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
    },
  }
}

module.exports = {
  root: true,
  extends: "@react-native",
  ignorePatterns: [
    "/android",
    "/dist",
    "/ios",
    "/server",
    "/test-results",
    "/src/services/api/schema.d.ts",
  ],
  rules: {
    "no-void": ["error", { allowAsStatement: true }],
    "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
  },
  overrides: [
    restrictScreenImports(
      "src/{components,hooks,services,store,styles,utils}/**/*.{ts,tsx}",
      SCREEN_AREAS
    ),
    ...SCREEN_AREAS.map((area) =>
      restrictScreenImports(
        `src/screens/${area}/**/*.{ts,tsx}`,
        SCREEN_AREAS.filter((otherArea) => otherArea !== area)
      )
    ),
    {
      files: ["*.ts", "*.tsx"],
      rules: {
        "@typescript-eslint/ban-ts-comment": "error",
        "@typescript-eslint/no-explicit-any": "error",
      },
    },
    {
      files: ["./index.js", "src/**/*.{ts,tsx}"],
      excludedFiles: "**/__tests__/**",
      plugins: ["@typescript-eslint"],
      rules: {
        "no-console": ["error", { allow: ["warn", "error"] }],
        "no-restricted-globals": [
          "error",
          ...MISSING_GLOBALS,
          { name: "URL", message: "React Native's URL parses only http(s)." },
        ],
        "no-restricted-properties": [
          "error",
          ...MISSING_PROPERTIES,
          { object: "Alert", message: "Use the confirmation sheet." },
        ],
        "@typescript-eslint/no-restricted-imports": [
          "error",
          {
            paths: BARREL_IMPORTS,
            patterns: [
              {
                group: [
                  "**/dev/**",
                  "**/test/**",
                  "react-native-web",
                  "react-dom",
                ],
                message: "The phone app must build without dev/ and test/.",
              },
            ],
          },
        ],
      },
    },
  ],
}
