import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import Row from "components/Row/Row"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"
import { formatDate } from "utils/dateFormat"
import { getToday } from "utils/dates"
import { formatMakeAndModel } from "utils/formatMakeAndModel"

type Props = {
  equipment: Pick<
    Equipment,
    | "make"
    | "model"
    | "serial"
    | "installedOn"
    | "warrantyEndsOn"
    | "dataPlatePhoto"
  >
  timeZone: string | undefined
  /** Additional rows. */
  children?: ReactNode
}

export default function EquipmentFacts({
  equipment,
  timeZone,
  children,
}: Props) {
  const { t } = useTranslation("equipment")
  const { installedOn, warrantyEndsOn, dataPlatePhoto } = equipment
  const isCovered = warrantyEndsOn && warrantyEndsOn >= getToday(timeZone)

  function describeWarranty() {
    if (!warrantyEndsOn) return ""
    return isCovered
      ? t("facts.warrantyUntil", { date: formatDate(warrantyEndsOn) })
      : t("facts.warrantyEnded", {
          date: formatDate(warrantyEndsOn, "monthYear"),
        })
  }

  function getValueProps(value: string) {
    return value
      ? { value }
      : ({ value: t("facts.unknown"), valueColor: "secondary" } as const)
  }

  return (
    <Card>
      <KeyValueRow
        label={t("facts.makeAndModel")}
        {...getValueProps(formatMakeAndModel(equipment))}
      />
      <KeyValueRow
        label={t("facts.serial")}
        {...getValueProps(equipment.serial)}
      />
      {installedOn && (
        <KeyValueRow
          label={t("facts.installed")}
          value={formatDate(installedOn, "monthYear")}
        />
      )}
      <KeyValueRow
        label={t("facts.warranty")}
        valueColor={isCovered ? "success" : undefined}
        {...getValueProps(describeWarranty())}
      />
      {children}
      {dataPlatePhoto && (
        <Row isWrapping justify="space-between">
          <AppText color="secondary">{t("facts.dataPlate")}</AppText>
          <PhotoThumbnails photos={[dataPlatePhoto]} />
        </Row>
      )}
    </Card>
  )
}
