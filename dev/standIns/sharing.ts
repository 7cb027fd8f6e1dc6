import type { SharingService } from "services/device/types"

/** Downloads the file instead of opening a share sheet. */
export const sharing: SharingService = {
  async shareFile({ name, content }) {
    const anchor = document.createElement("a")
    anchor.href = URL.createObjectURL(content)
    anchor.download = name
    anchor.click()
  },
}
