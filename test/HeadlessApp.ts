import { randomUUID } from "node:crypto"
import { waitFor } from "@testing-library/react-native"
import {
  createRuntime,
  type Runtime,
  startRuntime,
} from "services/runtime/runtime"
import { createFakeDevice } from "./fakeDevice"

/** The app's runtime without its screens, for tests of the outbox. */
export class HeadlessApp {
  readonly device = createFakeDevice()
  runtime: Runtime = createRuntime(this.device)
  stop = startRuntime(this.runtime)

  /** Simulates a process kill: only storage, tokens and files persist. */
  restart(): void {
    this.stop()
    this.runtime = createRuntime(this.device)
    this.stop = startRuntime(this.runtime)
  }

  storePhotos(photoCount: number): Promise<string[]> {
    const photos = Array.from({ length: photoCount }, this.device.createPhoto)
    return Promise.all(
      photos.map((photo) => this.device.files.storeFile(photo))
    )
  }

  queueMessage(jobId: string, text: string, photoNames: string[] = []): string {
    const clientId = randomUUID()
    this.runtime.outbox.sendMessage({
      clientId,
      jobId,
      jobNumber: 1042,
      text,
      photoNames,
    })
    return clientId
  }

  /** Resolves once every queued item has been sent or rejected. */
  waitUntilSettled(): Promise<void> {
    return waitFor(() => {
      const { items } = this.runtime.outbox
      expect(items.filter((item) => item.refusalReason === null)).toEqual([])
    })
  }
}
