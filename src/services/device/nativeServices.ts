import { API_URL } from "@env"
import { resolveApiUrl } from "./apiUrl"
import CardForm from "./CardForm/CardForm"
import { files } from "./files"
import { links } from "./links"
import { permissions } from "./permissions"
import { photos } from "./photos"
import { push } from "./push"
import QrScanner from "./QrScanner/QrScanner"
import { sharing } from "./sharing"
import { tokenStorage } from "./tokenStorage"
import type { DeviceServices } from "./types"

export const nativeServices: DeviceServices = {
  apiUrl: resolveApiUrl(API_URL),
  tokenStorage,
  photos,
  files,
  permissions,
  push,
  sharing,
  links,
  QrScanner,
  CardForm,
}
