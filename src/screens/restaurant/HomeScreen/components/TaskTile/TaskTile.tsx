import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { View } from "react-native"
import styles from "./styles"

type Props = {
  count: number
  label: string
  caption: string
  /** Renders one full-width row. */
  isCompact: boolean
  onPress: () => void
}

export default function TaskTile({
  count,
  label,
  caption,
  isCompact,
  onPress,
}: Props) {
  const chevron = <Icon icon={ChevronRight} size={18} color="secondary" />
  const text = (
    <>
      <AppText variant="label">{label}</AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        {caption}
      </AppText>
    </>
  )

  if (isCompact) {
    return (
      <Card tone="accent" onPress={onPress} style={styles.compactTile}>
        <AppText variant="question" color="accent" style={styles.compactCount}>
          {count}
        </AppText>
        <View style={styles.compactText}>{text}</View>
        {chevron}
      </Card>
    )
  }
  return (
    <Card tone="accent" onPress={onPress} style={styles.tile}>
      <Row justify="space-between">
        <AppText variant="amount" color="accent">
          {count}
        </AppText>
        {chevron}
      </Row>
      {text}
    </Card>
  )
}
