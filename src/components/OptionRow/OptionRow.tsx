import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import SelectionMark from "components/SelectionMark/SelectionMark"
import Touchable from "components/Touchable/Touchable"
import styles from "./styles"

type Props = {
  label: string
  subtitle?: string
  leading?: ReactNode
  kind?: "radio" | "checkbox"
  isSelected: boolean
  onPress: () => void
}

export default function OptionRow({
  label,
  subtitle,
  leading,
  kind = "radio",
  isSelected,
  onPress,
}: Props) {
  return (
    <View>
      <Touchable
        role={kind}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={styles.row}
      >
        {leading}
        <Column isFlexible>
          <AppText variant="rowTitle">{label}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <SelectionMark kind={kind} isSelected={isSelected} />
      </Touchable>
      <Divider />
    </View>
  )
}
