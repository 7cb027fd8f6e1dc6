/**
 * Returns a version 4 UUID for a `clientId` or an idempotency key. Hermes has
 * no `crypto`, and these values are unique per user, not secret.
 */
export function createUuid(): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16)
  )
}
