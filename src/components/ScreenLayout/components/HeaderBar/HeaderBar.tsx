import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import IconButton from "components/IconButton/IconButton"
import { useIsLargeText } from "hooks/useIsLargeText"
import { fontScaleLimits } from "styles/theme"
import type { HeaderProps } from "../../HeaderContext"
import styles from "./styles"

export default function HeaderBar({
  title,
  subtitle,
  onBack,
  trailing,
  step,
}: HeaderProps) {
  const { t } = useTranslation("common")
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()

  return (
    <View>
      <View style={[styles.header, !trailing && styles.withoutTrailing]}>
        <IconButton
          icon={ChevronLeft}
          label={t("actions.back")}
          size={28}
          color="accent"
          onPress={onBack ?? navigation.goBack}
        />
        <Column isFlexible>
          {title ? (
            <AppText
              role="heading"
              variant="header"
              numberOfLines={subtitle && !isLargeText ? 1 : 2}
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {trailing}
      </View>
      {step && (
        <View
          accessible
          role="progressbar"
          aria-label={t("step", step)}
          style={styles.progressTrack}
        >
          <View
            style={[
              styles.progressFill,
              { width: `${(step.current / step.total) * 100}%` },
            ]}
          />
        </View>
      )}
    </View>
  )
}
