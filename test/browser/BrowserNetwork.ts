import { expect, type Page, type Request, type Route } from "@playwright/test"
import {
  formatRequestLine,
  matchesPattern,
  type RequestPattern,
  SERVER_ERROR,
} from "../requestPatterns"

const IDLE_POLL_INTERVAL_MS = 150

function getPath(request: Request): string {
  return new URL(request.url()).pathname
}

/** Injects network faults and stub responses into a page. */
export class BrowserNetwork {
  private readonly page: Page
  private readonly pendingRequests = new Set<Request>()
  private readonly answeredPaths = new Set<string>()
  private readonly heldRoutes = new Set<Route>()

  constructor(page: Page) {
    this.page = page
    page.on("request", (request) => this.pendingRequests.add(request))
    page.on("response", (response) => {
      this.pendingRequests.delete(response.request())
      this.answeredPaths.add(getPath(response.request()))
    })
    page.on("requestfailed", (request) => this.pendingRequests.delete(request))
    page.on("domcontentloaded", () => this.pendingRequests.clear())
  }

  /** Keeps requests that match `pattern` pending until `restoreRequests`. */
  holdRequests(pattern: RequestPattern): Promise<void> {
    return this.interceptRequests(pattern, async (route) => {
      this.pendingRequests.delete(route.request())
      this.heldRoutes.add(route)
    })
  }

  failRequests(
    pattern: RequestPattern,
    { status, ...json } = SERVER_ERROR
  ): Promise<void> {
    return this.interceptRequests(pattern, (route) =>
      route.fulfill({ status, json })
    )
  }

  stubRequests(pattern: RequestPattern, json: object): Promise<void> {
    return this.interceptRequests(pattern, (route) => route.fulfill({ json }))
  }

  async restoreRequests(): Promise<void> {
    await Promise.all([...this.heldRoutes].map((route) => route.continue()))
    this.heldRoutes.clear()
    await this.page.unroute(`${process.env.TEST_API_URL}/**`)
  }

  goOffline(): Promise<void> {
    return this.setOffline(true)
  }

  goOnline(): Promise<void> {
    return this.setOffline(false)
  }

  /**
   * Waits for the pending requests, and for later ones to a path with no response
   * yet. Socket events from parallel scenarios can cause refetches without pause.
   */
  async waitUntilLoaded(): Promise<void> {
    const initialRequests = new Set(this.pendingRequests)
    const isAwaited = (request: Request): boolean =>
      initialRequests.has(request) || !this.answeredPaths.has(getPath(request))
    await expect
      .poll(() => [...this.pendingRequests].filter(isAwaited).map(getPath))
      .toEqual([])
  }

  private async waitUntilIdle(): Promise<void> {
    // Socket events from parallel scenarios leave only short idle periods.
    await expect
      .poll(() => [...this.pendingRequests].map((request) => request.url()), {
        intervals: [IDLE_POLL_INTERVAL_MS],
      })
      .toEqual([])
  }

  private async setOffline(isOffline: boolean): Promise<void> {
    await this.waitUntilIdle()
    await this.page.context().setOffline(isOffline)
    await this.page.evaluate(() => window.preview?.recheckConnection())
  }

  private async interceptRequests(
    pattern: RequestPattern,
    handleRoute: (route: Route) => Promise<void>
  ): Promise<void> {
    await this.page.route(`${process.env.TEST_API_URL}/**`, (route, request) =>
      matchesPattern(
        formatRequestLine(request.method(), request.url()),
        pattern
      )
        ? handleRoute(route)
        : route.fallback()
    )
  }
}
