import { defineConfig } from "@playwright/test"
import { baseConfig } from "../browser/baseConfig"

export default defineConfig(baseConfig, {
  metadata: { isSeeded: !process.env.NO_SEED },
  use: { contextOptions: { reducedMotion: "reduce" }, deviceScaleFactor: 2 },
  projects: [
    { name: "en-390" },
    {
      name: "es-360",
      metadata: { capturesLargeText: true },
      use: { locale: "es-US", viewport: { width: 360, height: 640 } },
    },
  ],
})
