import { createNavigationContainerRef } from "@react-navigation/native"
import type { RootParamList } from "./types"

/** Navigates from outside a screen, as links and banners do. */
export const containerRef = createNavigationContainerRef<RootParamList>()
