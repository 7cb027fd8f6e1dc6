import type { UseQueryResult } from "@tanstack/react-query"
import AppText from "components/AppText/AppText"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import RateList from "components/RateList/RateList"
import Section from "components/Section/Section"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { RateCard } from "services/api/rateCards"
import type { Vendor } from "services/api/vendors"
import { getUnpricedCategoryIds } from "utils/rates"

type Props = { vendor: Vendor; query: UseQueryResult<RateCard[]> }

export default function RatesSection({ vendor, query }: Props) {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()

  function handleEdit(rateCards: RateCard[]) {
    navigation.navigate("RatesForm", {
      vendorId: vendor.id,
      rateCardIds: rateCards.map(({ id }) => id),
    })
  }

  function renderRates(rateCards: RateCard[]) {
    const unpricedCount = getUnpricedCategoryIds(vendor, rateCards).length
    if (unpricedCount + rateCards.length === 0) {
      return <AppText color="secondary">{t("rates.unpricedMessage")}</AppText>
    }
    return (
      <>
        {unpricedCount > 0 && (
          <Notice
            tone="warning"
            title={t("rates.unpricedTitle", { count: unpricedCount })}
            message={t("rates.unpricedMessage")}
          />
        )}
        {rateCards.length > 0 && (
          <RateList rateCards={rateCards} onEdit={handleEdit} />
        )}
      </>
    )
  }

  return (
    <Section title={t("rates.title")} gap="xs">
      <QueryView query={query} isCompact skeleton={<SkeletonRows count={2} />}>
        {renderRates}
      </QueryView>
    </Section>
  )
}
