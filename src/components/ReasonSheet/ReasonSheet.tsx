import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod/v3"
import AppText from "components/AppText/AppText"
import ChipGroup from "components/ChipGroup/ChipGroup"
import FormTextField from "components/FormTextField/FormTextField"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useRetainedState } from "hooks/useRetainedState"
import { createTextSchema } from "utils/validation"

type Props = SheetVisibilityProps & {
  title: string
  message?: string
  fieldLabel?: string
  placeholder?: string
  /** Common reasons. Choosing one fills the field. */
  suggestions?: readonly string[]
  maxLength?: number
  submitLabel: string
  onSubmit: (reason: string) => unknown
  isLoading?: boolean
  error?: unknown
  children?: ReactNode
}

/** Collects the reason, note or reference that an action requires. */
export default function ReasonSheet({
  message,
  fieldLabel,
  placeholder,
  suggestions = [],
  maxLength = 500,
  submitLabel,
  onSubmit,
  isLoading,
  onDismissed,
  children,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("common")
  const [unsentText, setUnsentText] = useRetainedState("reason", "")
  const {
    control,
    getValues,
    handleSubmit,
    reset,
    setValue,
    watch,
    formState: { isSubmitSuccessful },
  } = useForm({
    defaultValues: { reason: unsentText },
    resolver: zodResolver(
      z.object({ reason: createTextSchema({ max: maxLength }) })
    ),
  })

  function handleDismissed() {
    // Unsent text is kept, so an accidental swipe loses nothing.
    if (isSubmitSuccessful && !sheetProps.error) reset({ reason: "" })
    setUnsentText(getValues("reason"))
    onDismissed?.()
  }

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      onDismissed={handleDismissed}
      primary={{
        label: submitLabel,
        isIrreversible: true,
        onPress: handleSubmit(({ reason }) => onSubmit(reason)),
        isLoading,
      }}
    >
      {message ? <AppText>{message}</AppText> : null}
      {children}
      {suggestions.length > 0 && (
        <ChipGroup
          label={t("fields.commonReasons")}
          options={suggestions.map((reason) => ({
            value: reason,
            label: reason,
          }))}
          value={watch("reason")}
          onChange={(reason) =>
            setValue("reason", reason, { shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label={fieldLabel ?? t("fields.reason")}
        placeholder={placeholder}
        multiline
      />
    </Sheet>
  )
}
