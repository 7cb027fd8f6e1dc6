import QueryFallback from "components/QueryFallback/QueryFallback"
import SheetFrame, {
  type SheetVisibilityProps,
} from "components/SheetFrame/SheetFrame"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useApiWrite } from "services/api/useApiWrite"
import { useDevice } from "services/runtime/useRuntime"
import { sizes } from "styles/theme"
import styles from "./styles"

type Props = SheetVisibilityProps & {
  /** Refetches the cards. The sheet closes when the promise resolves. */
  onSaved: () => Promise<unknown>
}

/** Shows the provider's own form, so a card number never passes through the app. */
export default function CardFormSheet({
  isOpen,
  onClose,
  onDismissed,
  onSaved,
}: Props) {
  const { t } = useTranslation("payments")
  const { CardForm } = useDevice()
  const setup = useApiWrite("POST /cards/setup", { showsErrorInline: true })
  const [formError, setFormError] = useState<Error | null>(null)

  const { mutate: createSetup } = setup
  useEffect(() => {
    if (isOpen) createSetup()
  }, [isOpen, createSetup])

  function handleRetry() {
    setFormError(null)
    createSetup()
  }

  function handleDismissed() {
    setFormError(null)
    setup.reset()
    onDismissed?.()
  }

  async function handleComplete() {
    await onSaved()
    onClose()
  }

  return (
    <SheetFrame
      isTall
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t("card.add")}
      subtitle={t("card.privacy")}
    >
      {setup.data && !formError ? (
        <View style={styles.form}>
          <CardForm
            formUrl={setup.data.formUrl}
            onComplete={handleComplete}
            onError={() => setFormError(new Error("formUrl failed to load"))}
          />
        </View>
      ) : (
        <View style={styles.fallback}>
          <QueryFallback
            query={{
              data: undefined,
              error: setup.error ?? formError,
              isPaused: false,
              refetch: handleRetry,
            }}
            skeleton={<SkeletonCards count={3} height={sizes.field} />}
          />
        </View>
      )}
    </SheetFrame>
  )
}
