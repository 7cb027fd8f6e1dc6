import { randomBytes } from "node:crypto"
import type { Schemas } from "services/api/types"
import devAccounts from "../../dev/accounts.json"
import type { JsonClient } from "../../dev/jsonClient"
import { createTestClient } from "./client"

export type Credentials = {
  email: string
  password: string
}

export type Account = Schemas["Session"] & Credentials & { api: JsonClient }

export function createCredentials(): Credentials {
  return {
    email: `user-${randomBytes(4).toString("hex")}@example.com`,
    password: "walk-in-gasket-41",
  }
}

/** Posts `body` to `path`, an `/auth` route that returns a session. */
export async function startSession<Body extends Credentials>(
  path: string,
  body: Body
): Promise<Account> {
  const session = await createTestClient().post<Schemas["Session"]>(path, body)
  return {
    ...session,
    email: body.email,
    password: body.password,
    api: createTestClient(session.accessToken),
  }
}

export function signIn({ email, password }: Credentials): Promise<Account> {
  return startSession("/auth/signin", { email, password })
}

/** Signs in from dev/accounts.json. Without the seed, only the coordinator exists. */
export function signInAsRole(role: Schemas["Role"]): Promise<Account> {
  return signIn(devAccounts.find((account) => account.role === role)!)
}

export async function inviteUser(
  inviter: Account,
  {
    name,
    ...invite
  }: { name: string } & Omit<Schemas["InviteInputRequest"], "email">
): Promise<Account> {
  const credentials = createCredentials()
  const { code } = await inviter.api.post<Schemas["SentInvite"]>("/invites", {
    email: credentials.email,
    ...invite,
  })
  return startSession("/auth/invite", { ...credentials, code, name })
}

export async function createCoordinator(): Promise<Account> {
  const firstCoordinator = await signInAsRole("coordinator")
  return inviteUser(firstCoordinator, {
    name: "Sam Okafor",
    role: "coordinator",
  })
}
