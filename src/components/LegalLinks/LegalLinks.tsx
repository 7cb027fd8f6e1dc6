import { useQuery } from "@tanstack/react-query"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { useExternalLinks } from "hooks/useExternalLinks"
import { useTranslation } from "react-i18next"
import { getQueryOptions } from "services/api/useApiQuery"
import { useRuntime } from "services/runtime/useRuntime"

/** Links to the privacy policy and the terms that the server has configured. */
export default function LegalLinks() {
  const { t } = useTranslation("account")
  const { publicQueryApi } = useRuntime()
  const { openUrl } = useExternalLinks()
  const { data } = useQuery(
    getQueryOptions(publicQueryApi, "/auth/legal-links")
  )
  const { privacyUrl, termsUrl } = data ?? {}

  return (
    <Row isWrapping gap="lg" justify="center">
      {privacyUrl && (
        <TextButton
          label={t("legal.privacy")}
          onPress={() => openUrl(privacyUrl)}
        />
      )}
      {termsUrl && (
        <TextButton
          label={t("legal.terms")}
          onPress={() => openUrl(termsUrl)}
        />
      )}
    </Row>
  )
}
