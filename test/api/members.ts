import { type Account, inviteUser } from "./accounts"
import type { Restaurant } from "./restaurants"

type Access = { locationIds?: string[]; spendingLimit?: string }

export function createManager(
  { approver }: Restaurant,
  access: Access = {}
): Promise<Account> {
  return inviteUser(approver, {
    name: "Gina Torres",
    role: "approver",
    accessLevel: "manager",
    ...access,
  })
}

export function createBookkeeper({ approver }: Restaurant): Promise<Account> {
  return inviteUser(approver, {
    name: "Ruth Adler",
    role: "approver",
    accessLevel: "bookkeeper",
  })
}

/** Edits the access of `member` as the restaurant's owner. */
export async function changeAccess(
  { approver }: Restaurant,
  member: Account,
  changes: object
): Promise<void> {
  await approver.api.patch(`/members/${member.user.id}`, changes)
}
