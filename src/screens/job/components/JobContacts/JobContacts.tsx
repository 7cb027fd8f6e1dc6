import Banknote from "lucide-react-native/icons/banknote"
import { useTranslation } from "react-i18next"
import Avatar from "components/Avatar/Avatar"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { useIsLargeText } from "hooks/useIsLargeText"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatRates } from "utils/rates"
import { joinDetails } from "utils/text"
import { getDecisionKind, isOpenEmergency } from "../../jobProgress"
import CallButton from "../CallButton/CallButton"
import VendorContact from "../VendorContact/VendorContact"
import styles from "./styles"

type Props = { job: JobDetail; isCard?: boolean }

/** Lists the other parties to `job`, with the agreed rates and call buttons. */
export default function JobContacts({ job, isCard = false }: Props) {
  const { t } = useTranslation("job")
  const { role, orgId } = useCurrentUser()
  // Large text needs the avatars' width, since a call button takes the other side.
  const showsAvatars = !useIsLargeText()
  const { vendor, rateCard, location, waitsFor, waitsForContact } = job
  const restaurant = {
    name: job.organisationName,
    phone: location.phone || (job.author?.phone ?? ""),
  }
  const showsRestaurant = orgId === null
  const showsVendor = vendor && rateCard
  // The compact layout leaves room for the decision that the user can make.
  const deciders = isCard ? job.deciders : job.deciders.slice(0, 1)
  const isAwaitedContactListed =
    waitsFor === "vendor" ||
    // The header calls the coordinators.
    waitsFor === "coordinator" ||
    deciders.length > 0 ||
    (showsRestaurant && waitsForContact?.phone === restaurant.phone)
  const showsAwaitedContact =
    waitsForContact &&
    isOpenEmergency(job) &&
    !isAwaitedContactListed &&
    !job.isWaitingForMe
  if (!showsRestaurant && !showsVendor && !showsAwaitedContact) return null

  const rows = (
    <Column>
      {deciders.map((decider) => (
        <ListRow
          key={decider.id}
          isCompact
          leading={showsAvatars && <Avatar name={decider.name} tone="info" />}
          title={decider.name}
          subtitle={t(`deciders.${getDecisionKind(job)}.caption`)}
          action={<CallButton contact={decider} isRound={isCard} />}
        />
      ))}
      {showsRestaurant && (
        <ListRow
          isCompact
          leading={
            showsAvatars && <Avatar name={restaurant.name} tone="neutral" />
          }
          title={restaurant.name}
          subtitle={joinDetails([location.street, location.postcode])}
          action={<CallButton contact={restaurant} isRound={isCard} />}
        />
      )}
      {showsVendor && role === "vendor" && (
        <ListRow
          isCompact
          leading={showsAvatars && <IconTile icon={Banknote} />}
          title={t("contacts.ownRates")}
          subtitle={formatRates(rateCard, "full")}
        />
      )}
      {role !== "vendor" && (
        <VendorContact
          job={job}
          showsAvatars={showsAvatars}
          isInCard={isCard}
        />
      )}
      {showsAwaitedContact && (
        <ListRow
          isCompact
          leading={
            showsAvatars && <Avatar name={waitsForContact.name} tone="info" />
          }
          title={waitsForContact.name}
          subtitle={t("contacts.awaited")}
          action={<CallButton contact={waitsForContact} isRound={isCard} />}
        />
      )}
    </Column>
  )
  return isCard ? <Card style={styles.card}>{rows}</Card> : rows
}
