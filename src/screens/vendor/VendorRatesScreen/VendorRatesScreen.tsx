import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import RateList from "components/RateList/RateList"
import Screen from "components/Screen/Screen"
import { useExternalLinks } from "hooks/useExternalLinks"
import { useTranslation } from "react-i18next"
import { useRateCards } from "services/api/rateCards"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatStandardHours } from "utils/rates"

export default function VendorRatesScreen() {
  const { t } = useTranslation("vendor")
  const { supportPhone } = useCurrentUser()
  const { callPhone } = useExternalLinks()
  const rateCardsQuery = useRateCards()
  const callAction = supportPhone
    ? { label: t("rates.call"), onPress: () => callPhone(supportPhone) }
    : undefined

  return (
    <Screen
      header={<Header title={t("rates.title")} />}
      onRefresh={rateCardsQuery.refetch}
    >
      <QueryView query={rateCardsQuery}>
        {(rateCards) =>
          rateCards.length > 0 ? (
            <>
              <RateList rateCards={rateCards} />
              <Notice
                title={t("rates.noticeTitle")}
                message={t("rates.noticeMessage", formatStandardHours())}
                action={callAction}
              />
            </>
          ) : (
            <EmptyState
              illustration="receipt"
              title={t("rates.emptyTitle")}
              message={t("rates.emptyMessage")}
              action={callAction}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}
