import AppText from "components/AppText/AppText"
import Icon from "components/Icon/Icon"
import Touchable from "components/Touchable/Touchable"
import { useAnnouncement } from "hooks/useAnnouncement"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import styles from "./styles"

type Props = {
  /** Changes only the colors, so that nothing moves while the user types. */
  isHighlighted: boolean
  onPress: () => void
}

export default function SafetyQuestion({ isHighlighted, onPress }: Props) {
  const { t } = useTranslation("request")
  const question = t("hazards.question")
  const color = isHighlighted ? "inverse" : "accent"
  useAnnouncement(isHighlighted ? question : undefined)

  return (
    <Touchable
      accessibilityHint={t("hazards.questionHint")}
      onPress={onPress}
      style={[styles.question, isHighlighted && styles.highlighted]}
    >
      <Icon icon={TriangleAlert} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {question}
      </AppText>
      <Icon icon={ChevronRight} color={color} />
    </Touchable>
  )
}
