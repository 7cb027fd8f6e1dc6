import Headset from "lucide-react-native/icons/headset"
import { useTranslation } from "react-i18next"
import Avatar from "components/Avatar/Avatar"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { isWaitingFor } from "utils/jobStatus"
import { formatRates } from "utils/rates"
import { joinDetails } from "utils/text"
import { isOpenEmergency } from "../../jobProgress"
import CallButton from "../CallButton/CallButton"

type Props = { job: JobDetail }

/** Lists the other parties to `job`, with the agreed rates and call buttons. */
export default function JobContacts({ job }: Props) {
  const { t } = useTranslation("job")
  const { role, orgId } = useCurrentUser()
  const { vendor, rateCard, location, waitsFor, waitsForContact } = job
  const restaurant = {
    name: job.organisationName,
    phone: location.phone || (job.author?.phone ?? ""),
  }
  const showsRestaurant = orgId === null
  const isAwaitedContactListed =
    waitsFor === "vendor" ||
    (showsRestaurant && waitsForContact?.phone === restaurant.phone)
  const showsAwaitedContact =
    isOpenEmergency(job) && !isAwaitedContactListed && !isWaitingFor(job, role)

  return (
    <>
      {showsRestaurant && (
        <ListRow
          isCompact
          leading={<Avatar name={restaurant.name} tone="info" />}
          title={restaurant.name}
          subtitle={joinDetails([location.street, location.postcode])}
          action={<CallButton contact={restaurant} />}
        />
      )}
      {vendor && rateCard && (
        <ListRow
          isCompact
          leading={<Avatar name={vendor.name} />}
          title={vendor.name}
          subtitle={formatRates(rateCard, "full")}
          action={role !== "vendor" && <CallButton contact={vendor} />}
        />
      )}
      {showsAwaitedContact && waitsForContact && (
        <ListRow
          isCompact
          leading={
            waitsFor === "coordinator" ? (
              <IconTile icon={Headset} tone="warning" />
            ) : (
              <Avatar name={waitsForContact.name} tone="warning" />
            )
          }
          title={waitsForContact.name}
          subtitle={t("contacts.awaited")}
          action={<CallButton contact={waitsForContact} />}
        />
      )}
    </>
  )
}
