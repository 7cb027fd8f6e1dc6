import { screen, waitFor } from "@testing-library/react-native"
import { JOB_EVENT_LIMIT } from "services/api/sendRequest"
import { createJob } from "test/api/jobs"
import { pressLabel } from "test/interactions"
import { openJob } from "test/jobDetailSteps"
import { network } from "test/network"

const EVENT_PAGES = /jobs\/[^/]+\/events/

test("the timeline names the coordinator who acted", async () => {
  const scenario = await createJob({ stage: "assigned" })

  await openJob(scenario, scenario.requester)

  expect(
    screen.getByText(`${scenario.coordinator.user.name} at Pilotlight`, {
      exact: false,
    })
  ).toBeOnTheScreen()
})

test("older events render only in the whole timeline", async () => {
  const scenario = await createJob({ stage: "scheduled" })
  await openJob(scenario, scenario.requester)
  expect(screen.queryByText("Request sent")).toBeNull()

  await pressLabel("Whole timeline")

  expect(await screen.findByText("Request sent")).toBeOnTheScreen()
})

test("a long timeline loads its pages only when it is opened", async () => {
  const scenario = await createJob()
  for (let index = 0; index < JOB_EVENT_LIMIT; index++) {
    await scenario.coordinator.api.patch(`/jobs/${scenario.job.id}`, {
      description: `The sink has overflowed ${index} times.`,
    })
  }
  await openJob(scenario, scenario.requester)
  expect(network.countRequests(EVENT_PAGES)).toBe(0)

  await pressLabel("Whole timeline")

  await waitFor(() => expect(network.countRequests(EVENT_PAGES)).toBe(1))
})
