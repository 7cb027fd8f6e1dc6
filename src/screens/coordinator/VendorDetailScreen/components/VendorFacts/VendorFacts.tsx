import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import Section from "components/Section/Section"
import { useTranslation } from "react-i18next"
import type { Vendor } from "services/api/vendors"
import { formatDate } from "utils/dateFormat"
import { formatPaymentTerms } from "utils/formatPaymentTerms"

export default function VendorFacts({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation(["coordinator", "receivables"])
  const postcodes = vendor.serviceAreaPostcodes
  const notSet = t("vendor.notSet")

  return (
    <Section title={t("vendor.details")} gap="sm">
      <Card>
        <KeyValueRow label={t("vendor.phone")} value={vendor.phone || notSet} />
        <KeyValueRow
          label={t("vendor.email")}
          value={vendor.dispatchEmail || notSet}
        />
        <KeyValueRow
          label={t("vendor.acceptsEmergencies")}
          value={t(vendor.acceptsEmergencies ? "vendor.yes" : "vendor.no")}
        />
        <KeyValueRow
          label={t("vendor.insuredUntil")}
          value={
            vendor.insuranceExpiresOn
              ? formatDate(vendor.insuranceExpiresOn)
              : notSet
          }
        />
        <KeyValueRow
          label={t("receivables:business.terms")}
          value={formatPaymentTerms(vendor.paymentTermsDays)}
        />
        <Divider />
        <Column gap="xxs">
          <AppText color="secondary">
            {t("vendor.serviceArea", { count: postcodes.length })}
          </AppText>
          <AppText variant="bodyMedium" numberOfLines={4}>
            {postcodes.join(", ") || notSet}
          </AppText>
        </Column>
        <Divider />
        <Column gap="xxs">
          <AppText color="secondary">{t("vendor.paymentInstructions")}</AppText>
          <AppText variant="bodyMedium">
            {vendor.paymentInstructions || notSet}
          </AppText>
        </Column>
      </Card>
    </Section>
  )
}
