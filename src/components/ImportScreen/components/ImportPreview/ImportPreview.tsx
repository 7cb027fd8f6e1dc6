import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Notice from "components/Notice/Notice"
import Row from "components/Row/Row"
import StatTile from "components/StatTile/StatTile"
import { useTranslation } from "react-i18next"
import { formatNumber } from "utils/numberFormat"
import type { ImportReport } from "../../types"
import PreviewList from "../PreviewList/PreviewList"

/** The server stops reading at this many errors. */
const MAX_ERROR_COUNT = 100

type Props = { report: ImportReport }

export default function ImportPreview({ report }: Props) {
  const { t } = useTranslation("coordinator")
  const { errors, preview, ignoredHeadings, createdCount, updatedCount } =
    report
  const unlistedCount = createdCount + updatedCount - preview.length

  const ignoredNotice = ignoredHeadings.length > 0 && (
    <Notice
      tone="warning"
      title={t("import.ignoredTitle", { count: ignoredHeadings.length })}
      message={ignoredHeadings.join(", ")}
    />
  )

  if (errors.length > 0) {
    return (
      <Column gap="sm">
        <Notice
          isAlert
          tone="accent"
          title={
            errors.length < MAX_ERROR_COUNT
              ? t("import.errorsTitle", { count: errors.length })
              : t("import.manyErrorsTitle", { rowCount: errors.length })
          }
          message={t("import.errorsMessage")}
        />
        {ignoredNotice}
        {errors.map(({ rowNumber, message }) => (
          <Card key={rowNumber}>
            <Column gap="xs">
              <AppText variant="label">
                {t("import.row", { rowNumber })}
              </AppText>
              {message.split("\n").map((line) => (
                <AppText key={line} variant="bodySmall">
                  {line}
                </AppText>
              ))}
            </Column>
          </Card>
        ))}
      </Column>
    )
  }

  return (
    <Column gap="md">
      <Row isWrapping align="stretch">
        <StatTile
          label={t("import.toAdd")}
          value={formatNumber(createdCount)}
        />
        <StatTile
          label={t("import.toUpdate")}
          value={formatNumber(updatedCount)}
        />
      </Row>
      {ignoredNotice}
      <PreviewList
        title={t("import.changesTitle")}
        items={preview.filter(({ changes }) => changes.length > 0)}
      />
      <PreviewList
        title={t("import.previewTitle")}
        items={preview.filter(({ changes }) => changes.length === 0)}
      />
      {unlistedCount > 0 && (
        <AppText variant="caption" color="secondary" align="center">
          {t("andMore", { remainder: formatNumber(unlistedCount) })}
        </AppText>
      )}
    </Column>
  )
}
