import type { IconComponent } from "components/Icon/Icon"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import PickerSheet from "components/PickerSheet/PickerSheet"
import { useDisclosure } from "hooks/useDisclosure"
import type { InspectionSummary } from "services/api/inspections"
import type { Tone } from "styles/theme"

type Props = {
  title: string
  icon: IconComponent
  summaries: readonly InspectionSummary[]
  describeLocations: (summaries: readonly InspectionSummary[]) => {
    text: string
    tone: Tone
  }
  onOpen: (params: { locationId: string }) => void
}

/** Calls `onOpen` for a location, after a picker if `summaries` has several. */
export default function LocationLinkRow({
  title,
  icon,
  summaries,
  describeLocations,
  onOpen,
}: Props) {
  const sheet = useDisclosure()
  const overview = describeLocations(summaries)

  function handlePress() {
    const [first, ...otherSummaries] = summaries
    if (first && otherSummaries.length === 0) {
      onOpen({ locationId: first.locationId })
    } else {
      sheet.open()
    }
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={overview.text}
        leading={<IconTile icon={icon} tone={overview.tone} />}
        onPress={handlePress}
      />
      <PickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={summaries.map((summary) => {
          const { text, tone } = describeLocations([summary])
          return {
            value: summary.locationId,
            label: summary.locationName,
            subtitle: text,
            leading: <IconTile icon={icon} tone={tone} />,
          }
        })}
        onSelect={(locationId) => onOpen({ locationId })}
      />
    </>
  )
}
