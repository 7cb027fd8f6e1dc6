import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import IconTile from "components/IconTile/IconTile"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { describePaymentMethod } from "screens/payments/describePaymentMethod"
import type { Receipt } from "services/api/payments"
import { formatDate, formatTime } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { formatMoney } from "utils/numberFormat"
import styles from "./styles"

type Props = { receipt: Receipt }

export default function ReceiptSummary({ receipt }: Props) {
  const { t } = useTranslation("payments")
  const { paidAt, timezone } = receipt
  const date = formatDate(getZonedDate(paidAt, timezone))

  return (
    <>
      <View accessible style={styles.amount}>
        <IconTile icon={Check} tone="success" />
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(receipt.amount, receipt.currency)}
        </AppText>
        <AppText color="secondary" align="center">
          {t("receipt.paidTo", { vendor: receipt.vendorName })}
        </AppText>
      </View>
      <Card>
        <KeyValueRow
          label={t("receipt.date")}
          value={`${date}, ${formatTime(paidAt, timezone)}`}
        />
        <KeyValueRow
          label={t("receipt.method")}
          value={describePaymentMethod(receipt)}
        />
        <KeyValueRow label={t("receipt.reference")} value={receipt.reference} />
        {receipt.actorName !== "" && (
          <KeyValueRow
            label={t(`receipt.actor.${receipt.method}`)}
            value={receipt.actorName}
          />
        )}
      </Card>
    </>
  )
}
