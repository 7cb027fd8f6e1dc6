import Row from "components/Row/Row"
import StatTile from "components/StatTile/StatTile"
import { useTranslation } from "react-i18next"
import {
  formatAcceptanceRate,
  formatRating,
} from "screens/coordinator/vendorRecord"
import type { Vendor } from "services/api/vendors"
import { formatNumber } from "utils/numberFormat"

export default function VendorStats({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("coordinator")
  return (
    <Row isWrapping align="stretch">
      <StatTile
        label={t("vendor.rating")}
        value={vendor.ratingCount > 0 ? formatRating(vendor.rating) : "–"}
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
  )
}
