import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native"
import { useRef, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useDisclosure } from "./useDisclosure"

type DiscardGuard = {
  /** The screen must render this element. */
  discardSheet: ReactNode
  /** Call after a successful save, before navigating away. */
  allowLeave: () => void
}

/** Requires a confirmation to remove the screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation("common")
  const navigation = useNavigation()
  const sheet = useDisclosure()
  const blockedActionRef = useRef<NavigationAction | null>(null)
  const isLeaveAllowedRef = useRef(false)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action)
    } else {
      blockedActionRef.current = data.action
      sheet.open()
    }
  })

  function allowLeave() {
    isLeaveAllowedRef.current = true
  }

  function handleDiscard() {
    allowLeave()
    sheet.close()
  }

  function handleDismissed() {
    if (isLeaveAllowedRef.current && blockedActionRef.current) {
      navigation.dispatch(blockedActionRef.current)
    }
  }

  const discardSheet = (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onDismissed={handleDismissed}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={handleDiscard}
    />
  )
  return { discardSheet, allowLeave }
}
