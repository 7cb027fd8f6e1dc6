import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Section from "components/Section/Section"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import EquipmentFacts from "components/EquipmentFacts/EquipmentFacts"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { formatDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"

type Props = SheetVisibilityProps & {
  equipment: Schemas["JobEquipment"] & Schemas["ServiceRecord"]
  timeZone: string
}

export default function ServiceRecordSheet({
  equipment,
  timeZone,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("equipment")

  return (
    <Sheet {...sheetProps} title={equipment.label} subtitle={equipment.area}>
      <EquipmentFacts equipment={equipment} timeZone={timeZone} />
      <Section title={t("record.notes")} gap="md">
        {equipment.workNotes.length === 0 && (
          <AppText color="secondary">{t("record.noNotes")}</AppText>
        )}
        {equipment.workNotes.map(
          ({ visitStart, categoryName, text }, index) => (
            <Column key={index} gap="xxs">
              <AppText variant="label">
                {joinDetails([
                  formatDate(getZonedDate(visitStart, timeZone)),
                  categoryName,
                ])}
              </AppText>
              <AppText selectable>{text}</AppText>
            </Column>
          )
        )}
      </Section>
    </Sheet>
  )
}
