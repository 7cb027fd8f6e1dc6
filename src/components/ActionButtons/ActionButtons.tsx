import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Button, { type ButtonProps } from "components/Button/Button"
import Column from "components/Column/Column"
import IconText from "components/IconText/IconText"
import { useIsLargeText } from "hooks/useIsLargeText"
import { useIsOnline } from "hooks/useIsOnline"
import { fontScaleLimits } from "styles/theme"
import styles from "./styles"

export type ActionButtonsProps = {
  primary?: ButtonProps
  secondary?: ButtonProps & {
    /** Exempts a button that sends no request, such as Cancel, from `isOnlineOnly`. */
    isEnabledOffline?: boolean
  }
  /** Rendered above the buttons. */
  note?: string
  /** Disables the buttons while offline and shows the reason. */
  isOnlineOnly?: boolean
}

export default function ActionButtons({
  primary,
  secondary,
  note,
  isOnlineOnly = false,
}: ActionButtonsProps) {
  const { t } = useTranslation("common")
  const isStacked = useIsLargeText()
  const isOnline = useIsOnline()
  const isBlocked = isOnlineOnly && !isOnline

  return (
    <Column gap="sm">
      {isBlocked && (
        <IconText
          isCentered
          icon={WifiOff}
          text={t("states.needsConnection")}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        />
      )}
      {note && !isBlocked ? (
        <AppText
          variant="caption"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {note}
        </AppText>
      ) : null}
      <View style={isStacked ? styles.stacked : styles.inline}>
        {secondary && (
          <Button
            variant="secondary"
            {...secondary}
            isDisabled={
              secondary.isDisabled ||
              primary?.isLoading ||
              (isBlocked && !secondary.isEnabledOffline)
            }
            style={
              !isStacked && (primary ? styles.narrowButton : styles.wideButton)
            }
          />
        )}
        {primary && (
          <Button
            {...primary}
            isDisabled={primary.isDisabled || secondary?.isLoading || isBlocked}
            style={!isStacked && styles.wideButton}
          />
        )}
      </View>
    </Column>
  )
}
