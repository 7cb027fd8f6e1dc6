import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type ExportPart, useShareInvoicesCsv } from "services/api/exports"
import type { QueryParams } from "services/api/types"

export type ExportFiles = {
  isPending: boolean
  shareLabel: string
  /** Shares the whole period, or the first of several parts that is not exported. */
  shareNextFile: () => void
  sharePart: (part: ExportPart) => void
  isPartExported: (part: ExportPart) => boolean
}

export function useExportFiles(
  filters: QueryParams<"getExportSummary">,
  parts: readonly ExportPart[]
): ExportFiles {
  const { t } = useTranslation("invoiceExport")
  const shareCsv = useShareInvoicesCsv()
  const [exportedKeys, setExportedKeys] = useState<string[]>([])

  function getPartKey(part: ExportPart): string {
    return JSON.stringify([filters, part])
  }

  function isPartExported(part: ExportPart): boolean {
    return exportedKeys.includes(getPartKey(part))
  }

  function sharePart(part: ExportPart) {
    const { jobNumberFrom, jobNumberTo } = part
    const partNumber = parts.indexOf(part) + 1
    shareCsv.mutate(
      { query: { ...filters, jobNumberFrom, jobNumberTo }, partNumber },
      {
        onSuccess: () => setExportedKeys((keys) => [...keys, getPartKey(part)]),
      }
    )
  }

  const nextPart =
    parts.length > 1
      ? (parts.find((part) => !isPartExported(part)) ?? parts[0])
      : undefined

  return {
    isPending: shareCsv.isPending,
    shareLabel: nextPart
      ? t("parts.share", {
          number: parts.indexOf(nextPart) + 1,
          partCount: parts.length,
        })
      : t("share"),
    shareNextFile: () =>
      nextPart ? sharePart(nextPart) : shareCsv.mutate({ query: filters }),
    sharePart,
    isPartExported,
  }
}
