/** Compared with a request's method and path, such as "POST /jobs". */
export type RequestPattern = string | RegExp

export const SERVER_ERROR = {
  status: 500,
  code: "server_error",
  message: "Something went wrong on our side. Try again.",
}

export const REJECTION = {
  status: 400,
  code: "invalid_input",
  message: "Not allowed.",
}

export function formatRequestLine(method: string, url: string): string {
  return `${method} ${new URL(url).pathname}`
}

export function matchesPattern(
  requestLine: string,
  pattern: RequestPattern
): boolean {
  return typeof pattern === "string"
    ? requestLine === pattern
    : pattern.test(requestLine)
}
