import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import AppText from "components/AppText/AppText"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"

type Props = SheetVisibilityProps & {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => unknown
  isLoading?: boolean
  isOnlineOnly?: boolean
  error?: unknown
  children?: ReactNode
}

export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  children,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("common")
  return (
    <Sheet
      {...sheetProps}
      primary={{
        label: confirmLabel,
        onPress: onConfirm,
        isLoading,
        isIrreversible: true,
      }}
      secondary={{
        label: cancelLabel ?? t("actions.cancel"),
        onPress: sheetProps.onClose,
        isEnabledOffline: true,
      }}
    >
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </Sheet>
  )
}
