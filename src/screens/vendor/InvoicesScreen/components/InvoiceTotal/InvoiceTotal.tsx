import AppText from "components/AppText/AppText"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import styles from "./styles"

type Props = {
  total: Schemas["InvoiceTotal"]
  detail?: string
  /** Adds the currency's code, since several currencies share a symbol. */
  showsCurrency: boolean
}

export default function InvoiceTotal({ total, detail, showsCurrency }: Props) {
  const { t } = useTranslation("receivables")

  return (
    <View accessible style={styles.container}>
      <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(total.total, total.currency)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {joinDetails([
          showsCurrency && total.currency,
          t("invoiceCount", { count: total.invoiceCount }),
          detail,
        ])}
      </AppText>
    </View>
  )
}
