import type { ReactNode } from "react"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import SelectionMark from "components/SelectionMark/SelectionMark"
import Touchable from "components/Touchable/Touchable"
import styles from "./styles"

type Props = {
  title: string
  subtitle?: string
  note?: string
  trailing?: ReactNode
  kind?: "radio" | "checkbox"
  isSelected: boolean
  isDisabled?: boolean
  onPress: () => void
  children?: ReactNode
}

export default function RadioCard({
  title,
  subtitle,
  note,
  trailing,
  kind = "radio",
  isSelected,
  isDisabled = false,
  onPress,
  children,
}: Props) {
  return (
    <Touchable
      role={kind}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.card,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <SelectionMark kind={kind} isSelected={isSelected} />
      <Column isFlexible>
        <AppText
          variant="rowTitle"
          color={isDisabled ? "secondary" : "primary"}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {note ? (
          <AppText variant="captionStrong" color="warning">
            {note}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing}
    </Touchable>
  )
}
