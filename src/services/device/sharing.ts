import BlobUtil from "react-native-blob-util"
import Share from "react-native-share"
import type { SharingService } from "./types"

const { fs } = BlobUtil

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () =>
      resolve(String(reader.result).replace(/^.*?base64,/, ""))
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}

export const sharing: SharingService = {
  async shareFile({ name, mimeType, content }) {
    const directory = fs.dirs.CacheDir
    await fs.writeFile(
      `${directory}/${name}`,
      await readBase64(content),
      "base64"
    )
    await Share.open({
      url: `file://${directory}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
    })
  },
}
