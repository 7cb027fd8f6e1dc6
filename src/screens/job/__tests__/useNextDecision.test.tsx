import { renderHook } from "@testing-library/react-native"
import { CurrentUserContext } from "services/session/useCurrentUser"
import { useNextDecision } from "../hooks/useNextDecision"

jest.mock("services/api/jobs", () => ({
  useJobs: () => ({ data: [{ id: "waiting-job" }] }),
}))

const OWNER = { id: "owner", orgId: "organisation", permissions: [] }
const APPROVAL = { id: "event", actorId: OWNER.id, kind: "quote_approved" }

function getNextJob({ initialEvents, currentEvents }) {
  const { result, rerender } = renderHook(
    (events) => useNextDecision({ id: "job", events }),
    {
      initialProps: initialEvents,
      wrapper: (props) => <CurrentUserContext value={OWNER} {...props} />,
    }
  )
  rerender(currentEvents)
  return result.current
}

test("a new decision returns the next waiting job", () => {
  const nextJob = getNextJob({ initialEvents: [], currentEvents: [APPROVAL] })

  expect(nextJob).toEqual({ id: "waiting-job" })
})

test("a decision that drops out of the newest events is not a new one", () => {
  const nextJob = getNextJob({ initialEvents: [APPROVAL], currentEvents: [] })

  expect(nextJob).toBeUndefined()
})
