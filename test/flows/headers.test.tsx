import { screen } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

test.each([
  ["JobDetail", "Messages"],
  ["EditRequest", /^Save/],
])(
  "Back stays mounted when the job of %s arrives",
  async (route, loadedText) => {
    const { job, requester } = await createJob({ stage: "submitted" })
    const releaseJob = network.holdRequests(`GET /jobs/${job.id}`)
    await renderApp({ account: requester, route, params: { jobId: job.id } })
    const backButton = await screen.findByLabelText("Back")

    releaseJob()
    await screen.findByText(loadedText)

    expect(screen.getByLabelText("Back") === backButton).toBe(true)
  }
)
