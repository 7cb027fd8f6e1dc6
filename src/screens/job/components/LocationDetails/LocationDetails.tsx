import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Section from "components/Section/Section"
import { useExternalLinks } from "hooks/useExternalLinks"
import DoorOpen from "lucide-react-native/icons/door-open"
import MapPin from "lucide-react-native/icons/map-pin"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { formatAddress } from "utils/formatAddress"
import CallButton from "../CallButton/CallButton"

type Props = {
  location: Pick<
    Schemas["JobLocation"],
    "name" | "street" | "city" | "postcode" | "phone" | "accessNotes"
  >
}

export default function LocationDetails({ location }: Props) {
  const { t } = useTranslation("job")
  const { openMaps } = useExternalLinks()
  const address = formatAddress(location)

  return (
    <Section title={t("request.location")} gap="sm">
      <ListRow
        isCompact
        leading={<IconTile icon={MapPin} />}
        title={location.name}
        subtitle={address}
        accessibilityLabel={t("request.openMaps", { address })}
        onPress={() => openMaps(address)}
        action={location.phone ? <CallButton contact={location} /> : undefined}
      />
      {location.accessNotes ? (
        <Notice
          tone="neutral"
          icon={DoorOpen}
          title={t("request.accessNotes")}
          message={location.accessNotes}
        />
      ) : null}
    </Section>
  )
}
