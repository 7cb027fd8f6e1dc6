import { useTranslation } from "react-i18next"
import { Platform } from "react-native"
import { useDevice } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"
import { buildPhoneUrl } from "utils/buildPhoneUrl"

type ExternalLinks = {
  callPhone: (phone: string) => Promise<void>
  openMaps: (address: string) => Promise<void>
  openUrl: (url: string) => Promise<void>
}

const MAPS_URL_PREFIX = Platform.OS === "ios" ? "maps:?q=" : "geo:0,0?q="

/** Opens URLs in other apps, and shows a toast if no app handles one. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation("common")
  const { links } = useDevice()

  function openOrReport(url: string, message: string): Promise<void> {
    return links.openUrl(url).catch(() => showToast({ message, tone: "error" }))
  }

  return {
    callPhone: (phone) =>
      openOrReport(buildPhoneUrl(phone), t("links.callFailed", { phone })),
    openMaps: (address) =>
      openOrReport(
        MAPS_URL_PREFIX + encodeURIComponent(address),
        t("links.openFailed")
      ),
    openUrl: (url) => openOrReport(url, t("links.openFailed")),
  }
}
