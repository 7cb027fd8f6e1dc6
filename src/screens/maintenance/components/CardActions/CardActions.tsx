import Button, { type ButtonProps } from "components/Button/Button"
import IconButton from "components/IconButton/IconButton"
import IconText from "components/IconText/IconText"
import Row from "components/Row/Row"
import { useIsOnline } from "hooks/useIsOnline"
import WifiOff from "lucide-react-native/icons/wifi-off"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import styles from "./styles"

type Props = {
  /** The recommendation's title, which makes the buttons' accessibility labels unique. */
  title: string
  buttons: readonly (ButtonProps & { isEnabledOffline?: boolean })[]
  removal: Pick<ButtonProps, "label" | "onPress" | "isLoading">
}

export default function CardActions({ title, buttons, removal }: Props) {
  const { t } = useTranslation("common")
  const isOnline = useIsOnline()
  const isBusy = [...buttons, removal].some((button) => button.isLoading)
  const needsConnection = buttons.some((button) => !button.isEnabledOffline)

  return (
    <>
      <Row isWrapping align="stretch" style={styles.row}>
        {buttons.map(({ isEnabledOffline, ...button }) => (
          <Button
            key={button.label}
            {...button}
            isCompact
            accessibilityLabel={`${button.label}: ${title}`}
            isDisabled={
              (isBusy && !button.isLoading) || (!isOnline && !isEnabledOffline)
            }
            style={styles.button}
          />
        ))}
        <IconButton
          {...removal}
          variant="tile"
          icon={X}
          label={`${removal.label}: ${title}`}
          isDisabled={isBusy || !isOnline}
        />
      </Row>
      {!isOnline && needsConnection && (
        <IconText icon={WifiOff} text={t("states.needsConnection")} />
      )}
    </>
  )
}
