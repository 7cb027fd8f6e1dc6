import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"

// These rules are about a hardware keyboard's focus order in a browser.
const BROWSER_ONLY_RULES = ["aria-hidden-focus", "scrollable-region-focusable"]

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"], iframes: false })
    // The preview draws the status bar, which on a phone is the system's.
    .exclude(".status-bar")
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens a second page for every analysis.
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`
      )
    )
}

/** Runs in the page. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
export function doubleTextSize(): void {
  const elements = document.querySelectorAll<HTMLElement>(
    '[dir="auto"], [dir="auto"] span'
  )
  // Read every size first, since a nested text inherits from its parent.
  const sizes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    return { element, fontSize, lineHeight }
  })
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `calc(2 * ${fontSize})`
    element.style.lineHeight = `calc(2 * ${lineHeight})`
  }
}
