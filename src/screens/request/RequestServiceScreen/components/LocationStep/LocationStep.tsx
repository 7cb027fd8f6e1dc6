import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import type { SlideDirection } from "components/SlideInView/SlideInView"
import StepScreen from "components/StepScreen/StepScreen"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { joinDetails } from "utils/text"

type Props = {
  direction?: SlideDirection
  locations: Location[]
  introduction: ReactNode
  onSelect: (locationId: string) => void
}

export default function LocationStep({
  direction,
  locations,
  introduction,
  onSelect,
}: Props) {
  const { t } = useTranslation("request")
  return (
    <StepScreen
      stepNumber={1}
      stepCount={2}
      title={t("title")}
      direction={direction}
    >
      {introduction}
      <AppText role="heading" variant="question">
        {t("location.question")}
      </AppText>
      <Column>
        {locations.map(({ id, name, street, city }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails([street, city])}
            leading={<IconTile icon={MapPin} />}
            onPress={() => onSelect(id)}
          />
        ))}
      </Column>
      {locations.length === 0 && (
        <EmptyState
          illustration="kitchen"
          title={t("location.emptyTitle")}
          message={t("location.emptyMessage")}
        />
      )}
    </StepScreen>
  )
}
