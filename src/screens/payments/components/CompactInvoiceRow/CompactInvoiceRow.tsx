import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Row from "components/Row/Row"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { ReactNode } from "react"
import type { TonedText } from "styles/theme"
import styles from "./styles"

type Props = {
  title: string
  subtitle?: string
  status?: TonedText
  amount: string
  leading?: ReactNode
}

/** An invoice in a card or a sheet. */
export default function CompactInvoiceRow({
  title,
  subtitle,
  status,
  amount,
  leading,
}: Props) {
  const isLargeText = useIsLargeText()
  const amountText = <AppText variant="label">{amount}</AppText>

  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {status && (
          <AppText
            variant={status.tone === "neutral" ? "caption" : "captionStrong"}
            color={status.tone}
          >
            {status.text}
          </AppText>
        )}
        {isLargeText && amountText}
      </Column>
      {!isLargeText && amountText}
    </Row>
  )
}
