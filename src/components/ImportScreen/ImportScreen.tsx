import type { UseMutationResult } from "@tanstack/react-query"
import ActionFooter from "components/ActionFooter/ActionFooter"
import EmptyState from "components/EmptyState/EmptyState"
import ErrorNotice from "components/ErrorNotice/ErrorNotice"
import Header from "components/Header/Header"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Screen from "components/Screen/Screen"
import Skeleton from "components/Skeleton/Skeleton"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import TextButton from "components/TextButton/TextButton"
import Download from "lucide-react-native/icons/download"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import { useTranslation } from "react-i18next"
import { showErrorToast } from "services/api/errors"
import type { LocalFile } from "services/device/types"
import { useDevice } from "services/runtime/useRuntime"
import ImportPreview from "./components/ImportPreview/ImportPreview"
import type { ImportReport } from "./types"

type Props<Report> = {
  title: string
  subtitle?: string
  /** Describes the expected spreadsheet content. */
  instructions: string
  /** The dry-run mutation. It must set `showsErrorInline`. */
  preview: UseMutationResult<Report, Error, LocalFile>
  /** The import mutation. The caller renders a report that has no errors. */
  save: UseMutationResult<Report, Error, LocalFile>
  shareTemplate: UseMutationResult<void, Error, void>
  getSaveLabel: (recordCount: number) => string
}

/** Picks a spreadsheet, renders the report of `preview`, and imports it with `save`. */
export default function ImportScreen<Report extends ImportReport>({
  title,
  subtitle,
  instructions,
  preview,
  save,
  shareTemplate,
  getSaveLabel,
}: Props<Report>) {
  const { t } = useTranslation(["coordinator", "common"])
  const { files } = useDevice()
  const file = preview.variables
  // Data that changed after the dry run can still make the import report errors.
  const report = save.data ?? preview.data
  const isReady = file && report?.errors.length === 0

  async function handlePickFile() {
    try {
      const pickedFile = await files.pickDocument("spreadsheet")
      if (!pickedFile) return
      save.reset()
      preview.mutate(pickedFile)
    } catch (error) {
      showErrorToast(error)
    }
  }

  const primary = isReady
    ? {
        label: getSaveLabel(report.createdCount + report.updatedCount),
        isIrreversible: true,
        onPress: () => save.mutate(file),
        isLoading: save.isPending,
      }
    : {
        label: t(file ? "import.pickAgain" : "import.pick"),
        onPress: handlePickFile,
        isLoading: preview.isPending,
      }

  const templateButton = (
    <TextButton
      isCentered
      icon={Download}
      label={t("import.template")}
      isDisabled={shareTemplate.isPending}
      onPress={() => shareTemplate.mutate()}
    />
  )

  return (
    <Screen
      header={<Header title={title} subtitle={subtitle} />}
      footer={
        <ActionFooter
          isOnlineOnly
          primary={primary}
          note={file ? undefined : t("import.limits")}
        />
      }
    >
      {file ? (
        <ListRow
          title={file.name}
          leading={
            <IconTile
              icon={FileSpreadsheet}
              tone={isReady ? "success" : "neutral"}
            />
          }
          action={
            isReady && (
              <TextButton
                label={t("common:actions.change")}
                isDisabled={save.isPending}
                onPress={handlePickFile}
              />
            )
          }
        />
      ) : (
        <EmptyState
          illustration="receipt"
          title={t("import.startTitle")}
          message={instructions}
        >
          {templateButton}
        </EmptyState>
      )}
      {preview.isPending && (
        <Skeleton>
          <SkeletonCards />
        </Skeleton>
      )}
      {preview.isError && <ErrorNotice error={preview.error} />}
      {report && <ImportPreview report={report} />}
      {file && !isReady && !preview.isPending && templateButton}
    </Screen>
  )
}
