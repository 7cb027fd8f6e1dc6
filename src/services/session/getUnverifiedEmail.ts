import type { CurrentUser } from "./Session"

/** Returns the address whose code `user` has yet to enter, if there is one. */
export function getUnverifiedEmail(user: CurrentUser): string | null {
  if (user.pendingEmail) return user.pendingEmail
  return user.isEmailVerified || !user.email ? null : user.email
}
