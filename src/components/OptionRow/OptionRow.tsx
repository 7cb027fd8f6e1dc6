import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import IconText from "components/IconText/IconText"
import SelectionMark from "components/SelectionMark/SelectionMark"
import Touchable from "components/Touchable/Touchable"
import styles from "./styles"

type Props = {
  label: string
  subtitle?: string
  warning?: string
  leading?: ReactNode
  kind?: "radio" | "checkbox"
  isSelected: boolean
  onPress: () => void
}

export default function OptionRow({
  label,
  subtitle,
  warning,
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
          {warning ? (
            <IconText icon={TriangleAlert} color="warning" text={warning} />
          ) : null}
        </Column>
        <SelectionMark kind={kind} isSelected={isSelected} />
      </Touchable>
      <Divider />
    </View>
  )
}
