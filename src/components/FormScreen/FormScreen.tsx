import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ReactNode } from "react"
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form"
import { useTranslation } from "react-i18next"
import { applyFieldErrors } from "services/api/errors"
import { showToast } from "services/toast/toast"

export type SaveCallbacks = {
  onSuccess: () => void
  onError: (error: Error) => void
}

type Props<Values extends FieldValues, Output> = {
  title: string
  subtitle?: string
  /** A control at the end of the header. */
  trailing?: ReactNode
  form: UseFormReturn<Values, unknown, Output>
  /** Has the signature of a mutation's `mutate`. */
  onSave: (values: Output, callbacks: SaveCallbacks) => void
  isSaving: boolean
  isSaveDisabled?: boolean
  saveLabel?: string
  successMessage: string
  /** `false` skips the discard confirmation, for example after deleting the record. */
  isGuarded?: boolean
  children: ReactNode
}

/** Navigates back after `onSave` succeeds, and confirms before discarding edits. */
export default function FormScreen<Values extends FieldValues, Output>({
  title,
  subtitle,
  trailing,
  form,
  onSave,
  isSaving,
  isSaveDisabled,
  saveLabel,
  successMessage,
  isGuarded = true,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation("common")
  const navigation = useRootNavigation()
  const { isDirty } = useFormState({ control: form.control })
  const { discardSheet, allowLeave } = useDiscardGuard(isGuarded && isDirty)

  function handleValid(values: Output) {
    onSave(values, {
      onSuccess() {
        showToast({ message: successMessage, tone: "success" })
        allowLeave()
        navigation.goBack()
      },
      onError: (error) => applyFieldErrors(error, form.setError),
    })
  }

  // The invalid field may be scrolled out of view.
  function handleInvalid() {
    showToast({ message: t("validation.form"), tone: "error" })
  }

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} trailing={trailing} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{
            label: saveLabel ?? t("actions.save"),
            onPress: form.handleSubmit(handleValid, handleInvalid),
            isLoading: isSaving,
            isDisabled: isSaveDisabled,
          }}
        />
      }
    >
      {children}
      {discardSheet}
    </Screen>
  )
}
