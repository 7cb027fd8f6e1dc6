import AxeBuilder from "@axe-core/playwright"
import type { Page } from "@playwright/test"
import { sizes } from "styles/theme"

// Excludes switches, whose size the operating system determines.
const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "tab"]

// These rules are about a hardware keyboard's focus order in a browser.
const BROWSER_ONLY_RULES = ["aria-hidden-focus", "scrollable-region-focusable"]

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"], iframes: false })
    // On a device, the operating system renders the status bar.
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

/** Describes each visible control that is smaller than `sizes.touchTarget`. */
export function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_ROLES.map((role) => `[role=${role}]`).join())
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize
          )
          .filter((control) => !control.closest("[aria-hidden=true]"))
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`
          ),
      sizes.touchTarget
    )
}
