import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import TextButton from "components/TextButton/TextButton"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import { useTranslation } from "react-i18next"
import type { OrganisationSummary } from "services/api/organisationSummaries"
import { useApiWrite } from "services/api/useApiWrite"

type Props = { organisation: OrganisationSummary }

export default function SuspensionButton({ organisation }: Props) {
  const { t } = useTranslation("coordinator")
  const { id: orgId, name, isSuspended } = organisation
  const options = { params: { path: { orgId } }, showsErrorInline: true }
  const suspend = useConfirmedMutation(
    useApiWrite("POST /organisations/{orgId}/suspension", options)
  )
  const resume = useConfirmedMutation(
    useApiWrite("DELETE /organisations/{orgId}/suspension", options)
  )

  return (
    <>
      <TextButton
        isCentered
        label={t(isSuspended ? "suspension.end" : "suspension.start")}
        onPress={isSuspended ? resume.open : suspend.open}
      />
      <ConfirmSheet
        {...suspend.sheetProps}
        title={t("suspension.startTitle", { name })}
        message={t("suspension.message")}
        confirmLabel={t("suspension.startConfirm")}
      />
      <ConfirmSheet
        {...resume.sheetProps}
        title={t("suspension.endTitle", { name })}
        message={t("suspension.endMessage")}
        confirmLabel={t("suspension.endConfirm")}
      />
    </>
  )
}
