import { defineConfig } from "@playwright/test"
import { baseConfig } from "../browser/baseConfig"

export default defineConfig(baseConfig)
