import Big from "big.js"
import { useTranslation } from "react-i18next"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import Row from "components/Row/Row"
import {
  formatMoney,
  formatTaxSettings,
  type TaxSettings,
} from "utils/numberFormat"
import styles from "./styles"

type Props = {
  totals: TaxSettings & { subtotal: string; tax: string; total: string }
  currency: string
}

export default function PricedDocumentTotals({ totals, currency }: Props) {
  const { t } = useTranslation("common")
  return (
    <Column>
      <Divider style={styles.divider} />
      {!Big(totals.taxRate).eq(0) && (
        <>
          <Row accessible isWrapping justify="space-between">
            <AppText color="secondary">{t("pricedDocument.subtotal")}</AppText>
            <AppText color="secondary">
              {formatMoney(totals.subtotal, currency)}
            </AppText>
          </Row>
          <Row accessible isWrapping justify="space-between">
            <AppText color="secondary" style={styles.taxLabel}>
              {t("pricedDocument.taxAtRate", {
                rate: formatTaxSettings(totals),
              })}
            </AppText>
            <AppText color="secondary">
              {formatMoney(totals.tax, currency)}
            </AppText>
          </Row>
        </>
      )}
      <Row accessible isWrapping justify="space-between" style={styles.total}>
        <AppText variant="bodyStrong">{t("pricedDocument.total")}</AppText>
        <AppText variant="bodyStrong">
          {formatMoney(totals.total, currency)}
        </AppText>
      </Row>
    </Column>
  )
}
