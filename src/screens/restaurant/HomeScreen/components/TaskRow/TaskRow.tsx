import AppText from "components/AppText/AppText"
import Icon from "components/Icon/Icon"
import Touchable from "components/Touchable/Touchable"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { View } from "react-native"
import { fontScaleLimits, sizes } from "styles/theme"
import styles from "./styles"

type Props = {
  count: number
  label: string
  caption: string
  onPress: () => void
}

export default function TaskRow({ count, label, caption, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.count}>
        <AppText
          variant="label"
          color="warning"
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {count}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={sizes.iconSmall} color="secondary" />
    </Touchable>
  )
}
