import Check from "lucide-react-native/icons/check"
import { View } from "react-native"
import Icon from "components/Icon/Icon"
import { sizes } from "styles/theme"
import styles from "./styles"

type Props = { kind: "radio" | "checkbox"; isSelected: boolean }

export default function SelectionMark({ kind, isSelected }: Props) {
  if (kind === "radio") {
    return (
      <View
        style={[styles.mark, styles.radio, isSelected && styles.selectedRadio]}
      />
    )
  }
  return (
    <View
      style={[
        styles.mark,
        styles.checkbox,
        isSelected && styles.selectedCheckbox,
      ]}
    >
      {isSelected && (
        <Icon icon={Check} size={sizes.iconSmall} color="inverse" />
      )}
    </View>
  )
}
