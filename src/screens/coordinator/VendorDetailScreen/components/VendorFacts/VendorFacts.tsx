import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import Row from "components/Row/Row"
import StatTile from "components/StatTile/StatTile"
import { useTranslation } from "react-i18next"
import { formatAcceptanceRate } from "screens/coordinator/vendorRecord"
import type { Vendor } from "services/api/vendors"
import { formatNumber } from "utils/numberFormat"

export default function VendorFacts({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("coordinator")
  const postcodes = vendor.serviceAreaPostcodes
  const notSet = t("vendor.notSet")

  return (
    <>
      <Row isWrapping align="stretch">
        <StatTile
          label={t("vendor.rating")}
          value={vendor.ratingCount > 0 ? formatNumber(vendor.rating, 1) : "–"}
        />
        <StatTile
          label={t("vendor.acceptanceRate")}
          value={formatAcceptanceRate(vendor) ?? "–"}
        />
        <StatTile
          label={t("vendor.jobCount")}
          value={formatNumber(vendor.acceptedCount)}
        />
      </Row>
      <Card>
        <KeyValueRow label={t("vendor.phone")} value={vendor.phone || notSet} />
        <KeyValueRow
          label={t("vendor.email")}
          value={vendor.dispatchEmail || notSet}
        />
        <Divider />
        <Column gap="xxs">
          <AppText color="secondary">
            {t("vendor.serviceArea", { count: postcodes.length })}
          </AppText>
          <AppText variant="label" numberOfLines={2}>
            {postcodes.join(", ") || notSet}
          </AppText>
        </Column>
        <Divider />
        <Column gap="xxs">
          <AppText color="secondary">{t("vendor.paymentInstructions")}</AppText>
          <AppText variant="label">
            {vendor.paymentInstructions || notSet}
          </AppText>
        </Column>
      </Card>
    </>
  )
}
