module.exports = (api) => ({
  presets: ["module:@react-native/babel-preset"],
  plugins: ["react-native-worklets/plugin"],
  overrides: [
    {
      // A function, since Metro also loads this config with no `fileName`.
      exclude: (fileName = "") => fileName.includes("node_modules"),
      plugins: [
        [
          "module-resolver",
          {
            root: ["./src"],
            alias: { test: "./test" },
            extensions: [".ts", ".tsx"],
          },
        ],
      ],
    },
    {
      // The plugin also inlines process.env, which tests read at run time.
      exclude: (fileName = "") =>
        fileName.includes("node_modules") ||
        fileName.startsWith(`${__dirname}/test/`) ||
        fileName.startsWith(`${__dirname}/scripts/`),
      plugins: [
        [
          "module:react-native-dotenv",
          {
            allowlist: ["API_URL"],
            // Fails every release build without API_URL, from Xcode and Gradle too.
            allowUndefined: !api.env("production"),
          },
        ],
      ],
    },
  ],
})
