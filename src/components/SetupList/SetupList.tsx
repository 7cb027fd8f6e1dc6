import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import IconButton from "components/IconButton/IconButton"
import Row from "components/Row/Row"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useDispatch } from "react-redux"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { showToast } from "services/toast/toast"
import { setSetupDismissed } from "store/preferences"
import { sizes } from "styles/theme"
import SetupStepRow from "./components/SetupStepRow/SetupStepRow"
import styles from "./styles"

type Props = {
  title: string
  steps: readonly Schemas["SetupStep"][]
  /** The location of new equipment. If undefined, the user selects one. */
  locationId?: string
}

/** Renders nothing if `steps` is empty. */
export default function SetupList({ title, steps, locationId }: Props) {
  const { t } = useTranslation(["setup", "common"])
  const dispatch = useDispatch()
  const userId = useCurrentUser().id
  if (steps.length === 0) return null
  const doneCount = steps.filter((step) => step.isDone).length

  function handleDismiss() {
    dispatch(setSetupDismissed({ userId, isDismissed: true }))
    showToast({
      message: t("dismissed"),
      action: {
        label: t("common:actions.undo"),
        onPress: () =>
          dispatch(setSetupDismissed({ userId, isDismissed: false })),
      },
    })
  }

  return (
    <Card style={styles.card}>
      <Row gap="xxs">
        <View style={styles.heading}>
          <AppText role="heading" variant="rowTitle">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t("progress", { doneCount, total: steps.length })}
          </AppText>
        </View>
        <IconButton
          icon={X}
          size={sizes.iconSmall}
          color="secondary"
          label={t("dismiss")}
          onPress={handleDismiss}
          style={styles.dismissButton}
        />
      </Row>
      {steps.map((step) => (
        <SetupStepRow key={step.name} step={step} locationId={locationId} />
      ))}
    </Card>
  )
}
