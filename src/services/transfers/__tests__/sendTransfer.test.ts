import { CancelledError, TimeoutError } from "services/api/errors"
import { reportTransferProgress } from "test/FakeXmlHttpRequest"
import { network } from "test/network"
import { sendTransfer, STALL_TIMEOUT_MS } from "../sendTransfer"

const DURATION_MS = STALL_TIMEOUT_MS * 1.5

beforeEach(() => {
  jest.useFakeTimers()
  network.interceptRequests("GET /report.pdf", async () => {
    await new Promise((resolve) => setTimeout(resolve, DURATION_MS))
    return new Response("%PDF")
  })
})

afterEach(() => jest.useRealTimers())

function startDownload(signal = new AbortController().signal) {
  const request = new Request("https://api.test/report.pdf")
  return sendTransfer(request, { signal, onProgress: jest.fn() })
}

test("a transfer that makes progress outlasts the stall timeout", async () => {
  const download = startDownload()

  await jest.advanceTimersByTimeAsync(DURATION_MS / 2)
  reportTransferProgress(50)
  await jest.advanceTimersByTimeAsync(DURATION_MS / 2 + 1)

  expect((await download).status).toBe(200)
})

test("a transfer without progress times out", async () => {
  const download = startDownload()

  jest.advanceTimersByTime(STALL_TIMEOUT_MS)

  await expect(download).rejects.toThrow(TimeoutError)
})

test("an aborted signal cancels the transfer", async () => {
  const controller = new AbortController()
  const download = startDownload(controller.signal)

  controller.abort()

  await expect(download).rejects.toThrow(CancelledError)
})
