import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import type { IconComponent } from "components/Icon/Icon"
import IconTile from "components/IconTile/IconTile"
import Row from "components/Row/Row"
import CreditCard from "lucide-react-native/icons/credit-card"
import Gauge from "lucide-react-native/icons/gauge"
import Siren from "lucide-react-native/icons/siren"
import UserRoundCog from "lucide-react-native/icons/user-round-cog"
import UserRoundMinus from "lucide-react-native/icons/user-round-minus"
import UserRoundPlus from "lucide-react-native/icons/user-round-plus"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import type { Location } from "services/api/locations"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatDateTime } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import { describeChange } from "./describeChange"
import styles from "./styles"

const ICONS: Record<Schemas["ChangeKind"], IconComponent> = {
  approval_limit_changed: Gauge,
  emergency_limit_changed: Siren,
  member_joined: UserRoundPlus,
  member_access_changed: UserRoundCog,
  member_removed: UserRoundMinus,
  member_left: UserRoundMinus,
  card_added: CreditCard,
  card_removed: CreditCard,
}

type Props = { entry: Schemas["ChangeLogEntry"]; locations: Location[] }

export default function ChangeRow({ entry, locations }: Props) {
  const { t } = useTranslation("account")
  // Only restaurant users, who have a currency, read the log.
  const currency = useCurrentUser().currency!
  const { kind, actorName, memberName, createdAt } = entry
  const actorKey = kind === "member_joined" ? "invitedBy" : "changedBy"

  return (
    <>
      <Row accessible gap="md" align="flex-start" style={styles.row}>
        <IconTile icon={ICONS[kind]} />
        <Column isFlexible gap="xxs">
          <AppText variant="rowTitle">
            {t(`changeLog.kinds.${kind}`, { name: memberName })}
          </AppText>
          {describeChange(entry, { locations, currency }).map((line) => (
            <AppText key={line} variant="bodySmall">
              {line}
            </AppText>
          ))}
          <AppText variant="caption" color="secondary">
            {joinDetails([
              kind !== "member_left" &&
                actorName &&
                t(`changeLog.${actorKey}`, { name: actorName }),
              formatDateTime(createdAt, getTimeZone()),
            ])}
          </AppText>
        </Column>
      </Row>
      <Divider />
    </>
  )
}
