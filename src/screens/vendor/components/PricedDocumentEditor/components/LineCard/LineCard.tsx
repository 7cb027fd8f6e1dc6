import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import FormTextField from "components/FormTextField/FormTextField"
import IconButton from "components/IconButton/IconButton"
import IconText from "components/IconText/IconText"
import Row from "components/Row/Row"
import Moon from "lucide-react-native/icons/moon"
import Trash from "lucide-react-native/icons/trash"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useState } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useIsLargeText } from "hooks/useIsLargeText"
import { sizes } from "styles/theme"
import { formatDecimalInput } from "utils/decimalInput"
import { formatMoney, formatShortMoney } from "utils/numberFormat"
import {
  type PricedDocumentForm,
  getAgreedRate,
  getRateDifference,
  isFlatDiscount,
} from "../../pricedDocumentForm"
import { calculateLineAmount } from "../../pricedDocumentTotals"
import styles from "./styles"

type Props = {
  form: PricedDocumentForm
  job: JobDetail
  index: number
  onRemove: () => void
}

export default function LineCard({ form, job, index, onRemove }: Props) {
  const { t } = useTranslation(["vendor", "common", "pricing"])
  const isLargeText = useIsLargeText()
  const { control, setFocus, setValue } = form
  const { currency, rateCard } = job
  const path = `lines.${index}` as const
  const line = useWatch({ control, name: path })
  const agreedRate = getAgreedRate(line, rateCard)
  const rateDifference = getRateDifference(line, rateCard)
  // A discount from another API client can have any quantity.
  const [hasQuantity] = useState(!isFlatDiscount(line))

  function getPriceLabel(): string {
    if (!hasQuantity) return t("pricing:discount.amount")
    if (!agreedRate) return t("editor.price")
    return t("editor.rate", { rate: formatShortMoney(agreedRate, currency) })
  }

  function handleToggleAfterHours() {
    const isAfterHours = !line.isAfterHours
    setValue(`${path}.isAfterHours`, isAfterHours)
    // A price that the vendor typed is kept.
    if (rateDifference?.eq(0)) {
      const rate = getAgreedRate({ kind: "labour", isAfterHours }, rateCard)
      setValue(`${path}.unitPrice`, formatDecimalInput(rate, 2))
    }
  }

  return (
    <Card>
      <Row>
        <Row isWrapping gap="xs" justify="space-between" style={styles.title}>
          <AppText role="heading" variant="rowTitle">
            {t(`common:pricedDocument.kinds.${line.kind}`)}
          </AppText>
          <AppText variant="rowTitle">
            {formatMoney(calculateLineAmount(line), currency)}
          </AppText>
        </Row>
        <IconButton
          icon={Trash}
          label={t("editor.removeLine")}
          color="secondary"
          size={sizes.icon}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
      <FormTextField
        control={control}
        name={`${path}.description`}
        label={t(`editor.kinds.${line.kind}.description`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() =>
          setFocus(`${path}.${hasQuantity ? "qty" : "unitPrice"}`)
        }
      />
      <Row isWrapping align="flex-start">
        {hasQuantity && (
          <FormDecimalField
            control={control}
            name={`${path}.qty`}
            label={t(`editor.kinds.${line.kind}.qty`)}
            style={[styles.quantityField, isLargeText && styles.fullWidth]}
          />
        )}
        <FormDecimalField
          control={control}
          name={`${path}.unitPrice`}
          label={getPriceLabel()}
          currency={currency}
          style={styles.priceField}
        />
      </Row>
      {rateDifference?.gt(0) && (
        <IconText
          icon={TriangleAlert}
          color="warning"
          variant="captionStrong"
          text={t("editor.aboveRate", {
            amount: formatMoney(rateDifference, currency),
          })}
        />
      )}
      {line.kind === "labour" && (
        <ChipRow>
          <Chip
            role="checkbox"
            icon={Moon}
            label={t("editor.afterHours")}
            isSelected={line.isAfterHours}
            onPress={handleToggleAfterHours}
          />
        </ChipRow>
      )}
    </Card>
  )
}
