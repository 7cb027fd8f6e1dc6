import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import { fontScaleLimits } from "styles/theme"
import { PROGRESS_STEPS, type ProgressStep } from "../../jobProgress"
import styles from "./styles"

type Props = { currentStep: ProgressStep; isNoCharge: boolean }

export default function ProgressTracker({ currentStep, isNoCharge }: Props) {
  const { t } = useTranslation(["job", "common"])
  const currentIndex = PROGRESS_STEPS.indexOf(currentStep)

  return (
    <View
      accessible
      role="img"
      aria-label={t("common:step", {
        current: currentIndex + 1,
        total: PROGRESS_STEPS.length,
      })}
      style={styles.tracker}
    >
      {PROGRESS_STEPS.map((step, index) => {
        const isCurrent = index === currentIndex
        return (
          <View key={step} style={styles.step}>
            {step !== "paid" && (
              <View
                style={[
                  styles.connector,
                  index < currentIndex && styles.reached,
                ]}
              />
            )}
            <View style={[styles.halo, isCurrent && styles.currentHalo]}>
              <View
                style={[styles.dot, index <= currentIndex && styles.reached]}
              />
            </View>
            <AppText
              variant={isCurrent ? "footnoteStrong" : "footnote"}
              color={isCurrent ? "primary" : "secondary"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={fontScaleLimits.compact}
            >
              {t(
                step === "paid" && isNoCharge ? "steps.closed" : `steps.${step}`
              )}
            </AppText>
          </View>
        )
      })}
    </View>
  )
}
