import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import { useTranslation } from "react-i18next"
import type { RequestServiceParams } from "screens/request/routes"
import { useCurrentUser } from "services/session/useCurrentUser"
import { usePrefill } from "../../usePrefill"
import LoadingStep from "../LoadingStep/LoadingStep"
import RequestLoader from "../RequestLoader/RequestLoader"

type Props = { params: RequestServiceParams }

export default function PrefilledRequest({ params }: Props) {
  const { t } = useTranslation("request")
  const user = useCurrentUser()
  const prefill = usePrefill(params)

  if (!prefill) return <LoadingStep />
  if (user.orgId || prefill.orgId)
    return <RequestLoader params={params} prefill={prefill} />
  // Any role can open a label's link, including a vendor.
  return (
    <Screen header={<Header title={t("title")} />}>
      <EmptyState
        illustration="search"
        title={t("noOrganisation.title")}
        message={t("noOrganisation.message")}
      />
    </Screen>
  )
}
