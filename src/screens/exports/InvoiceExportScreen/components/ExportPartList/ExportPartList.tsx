import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Icon from "components/Icon/Icon"
import ListRow from "components/ListRow/ListRow"
import { useIsOnline } from "hooks/useIsOnline"
import Share from "lucide-react-native/icons/share"
import { useTranslation } from "react-i18next"
import type { ExportPart } from "services/api/exports"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"
import type { ExportFiles } from "../../useExportFiles"

type Props = {
  parts: readonly ExportPart[]
  currency: string
  programName: string
  files: ExportFiles
}

export default function ExportPartList({
  parts,
  currency,
  programName,
  files,
}: Props) {
  const { t } = useTranslation("invoiceExport")
  const isOnline = useIsOnline()

  return (
    <Column>
      <AppText color="secondary">
        {t("parts.introduction", { programName, partCount: parts.length })}
      </AppText>
      {parts.map((part, index) => (
        <ListRow
          key={part.jobNumberFrom}
          title={t("parts.title", { number: index + 1 })}
          status={files.isPartExported(part) ? t("parts.exported") : undefined}
          statusColor="success"
          subtitle={joinDetails([
            t("parts.invoiceCount", { count: part.invoiceCount }),
            formatMoney(part.total, currency),
          ])}
          trailing={<Icon icon={Share} size={18} color="secondary" />}
          isDisabled={!isOnline || files.isPending}
          onPress={() => files.sharePart(part)}
        />
      ))}
    </Column>
  )
}
