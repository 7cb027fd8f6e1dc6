import Headset from "lucide-react-native/icons/headset"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import Avatar from "components/Avatar/Avatar"
import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import ListRow from "components/ListRow/ListRow"
import { useExternalLinks } from "hooks/useExternalLinks"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { isWaitingFor } from "utils/jobStatus"
import { formatRates } from "utils/rates"
import { joinDetails } from "utils/text"
import CallButton from "../CallButton/CallButton"

type Props = { job: JobDetail }

/** The other parties to the job, with the agreed rates and tap-to-call. */
export default function JobContacts({ job }: Props) {
  const { t } = useTranslation("job")
  const { role, orgId } = useCurrentUser()
  const { callPhone } = useExternalLinks()
  const { vendor, rateCard, location, waitsForContact, supportPhone } = job

  const isOpenEmergency =
    job.urgency === "emergency" && job.nextStep !== "none" && !job.completedAt
  // The vendor and the coordinators have their own call buttons.
  const isWaitingForRestaurant =
    (job.waitsFor === "restaurant" || job.waitsFor === "approver") &&
    !isWaitingFor(job, role)

  return (
    <>
      {orgId === null && (
        <ListRow
          isCompact
          leading={<Avatar name={job.organisationName} tone="info" />}
          title={job.organisationName}
          subtitle={joinDetails([location.street, location.postcode])}
          action={
            <CallButton
              contact={{
                name: job.organisationName,
                phone: location.phone || (job.author?.phone ?? ""),
              }}
            />
          }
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
      {isOpenEmergency && (
        <ChipRow>
          {isWaitingForRestaurant && waitsForContact && (
            <Chip
              icon={Phone}
              label={t("contacts.call", { name: waitsForContact.name })}
              onPress={() => callPhone(waitsForContact.phone)}
            />
          )}
          {role !== "coordinator" && supportPhone !== "" && (
            <Chip
              icon={Headset}
              label={t("contacts.callSupport")}
              onPress={() => callPhone(supportPhone)}
            />
          )}
        </ChipRow>
      )}
    </>
  )
}
