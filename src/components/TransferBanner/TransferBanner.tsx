import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import ProgressBar from "components/ProgressBar/ProgressBar"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { describeTransfer } from "services/transfers/describeTransfer"
import { useTransfer } from "services/transfers/useTransfer"
import { useDebounce } from "use-debounce"
import styles from "./styles"

/** Hides a quick transfer, and the gap between two files. */
const UPDATE_INTERVAL_MS = 400

/** Shows the progress of the newest upload or download, and a button to cancel it. */
export default function TransferBanner() {
  const { t } = useTranslation("common")
  const currentTransfer = useTransfer()
  const [transfer, debounce] = useDebounce(
    currentTransfer,
    UPDATE_INTERVAL_MS,
    {
      maxWait: UPDATE_INTERVAL_MS,
    }
  )
  // useDebounce leaves its timer running on unmount.
  useEffect(() => debounce.cancel, [debounce])
  if (!transfer) return null

  return (
    <Row gap="lg" style={styles.banner}>
      <Column isFlexible gap="xs">
        <AppText variant="captionStrong">{describeTransfer(transfer)}</AppText>
        <ProgressBar fraction={transfer.fraction ?? 0} />
      </Column>
      <TextButton
        label={t("actions.cancel")}
        onPress={() => currentTransfer?.controller.abort()}
      />
    </Row>
  )
}
