import BlobUtil from "react-native-blob-util"
import Share from "react-native-share"
import { getStoredPath } from "./files"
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

  async shareStoredFiles(text, storedNames) {
    // On Android, the library's FileProvider cannot read the documents directory.
    const directory = `${fs.dirs.CacheDir}/shared-files`
    if (await fs.exists(directory)) await fs.unlink(directory)
    await fs.mkdir(directory)
    for (const name of storedNames) {
      await fs.cp(getStoredPath(name), `${directory}/${name}`)
    }
    const urls = storedNames.map((name) => `file://${directory}/${name}`)
    await Share.open({
      message: text,
      ...(urls.length > 0 && { urls }),
      failOnCancel: false,
    })
  },
}
