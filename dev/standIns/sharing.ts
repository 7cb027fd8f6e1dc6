import type { SharingService } from "services/device/types"

function downloadFile(name: string, content: Blob): void {
  const anchor = document.createElement("a")
  anchor.href = URL.createObjectURL(content)
  anchor.download = name
  anchor.click()
}

/** Downloads the files instead of opening a share sheet. */
export const sharing: SharingService = {
  shareFile: async ({ name, content }) => downloadFile(name, content),
  async shareStoredFiles(text, storedNames) {
    downloadFile("message.txt", new Blob([text]))
    const directory = await navigator.storage.getDirectory()
    for (const storedName of storedNames) {
      const handle = await directory.getFileHandle(storedName)
      downloadFile(storedName, await handle.getFile())
    }
  },
}
