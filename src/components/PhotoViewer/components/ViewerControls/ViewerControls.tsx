import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import Row from "components/Row/Row"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import {
  useGestureViewerController,
  useGestureViewerState,
} from "react-native-gesture-image-viewer"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { fontScaleLimits } from "styles/theme"
import styles from "./styles"

type Props = { onClose: () => void }

export default function ViewerControls({ onClose }: Props) {
  const { t } = useTranslation("request")
  const insets = useSafeAreaInsets()
  const { currentIndex, totalCount } = useGestureViewerState()
  const { goToPrevious, goToNext } = useGestureViewerController()

  return (
    <Row justify="space-between" style={[styles.bar, { top: insets.top }]}>
      <IconButton
        icon={X}
        label={t("photos.close")}
        color="inverse"
        onPress={onClose}
        style={styles.pill}
      />
      {totalCount > 1 && (
        <Row gap="xxs" style={styles.pill}>
          <IconButton
            icon={ChevronLeft}
            label={t("photos.previous")}
            color="inverse"
            isDisabled={currentIndex === 0}
            onPress={goToPrevious}
          />
          <AppText
            variant="label"
            color="inverse"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {t("photos.position", {
              current: currentIndex + 1,
              total: totalCount,
            })}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={t("photos.next")}
            color="inverse"
            isDisabled={currentIndex === totalCount - 1}
            onPress={goToNext}
          />
        </Row>
      )}
    </Row>
  )
}
