import Avatar from "components/Avatar/Avatar"
import ListRow from "components/ListRow/ListRow"
import { useArrivalEstimate } from "hooks/useArrivalEstimate"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { formatRates } from "utils/rates"
import CallButton from "../CallButton/CallButton"

type Props = { job: JobDetail; showsAvatars: boolean; isInCard: boolean }

/** Shows the vendor of `job` with its rates, and the technician of an open visit. */
export default function VendorContact({ job, showsAvatars, isInCard }: Props) {
  const { t } = useTranslation("arrival")
  const { vendor, rateCard, nextStep, technicianId, technicianName } = job
  const estimate = useArrivalEstimate(
    job.expectedArrivalAt,
    job.location.timezone
  )
  if (!vendor || !rateCard) return null

  const rates = formatRates(rateCard, "full")
  const vendorRow = (
    <ListRow
      isCompact
      leading={showsAvatars && <Avatar name={vendor.name} tone="neutral" />}
      title={vendor.name}
      subtitle={rates}
      action={<CallButton contact={vendor} isRound={isInCard} />}
    />
  )
  const hasOpenVisit = nextStep === "start_visit" || nextStep === "finish_visit"
  if (!technicianName || !hasOpenVisit) return vendorRow

  const technician = { name: technicianName, phone: job.technicianPhone }
  const hasOwnPhone = technician.phone !== vendor.phone
  const isOnTime = estimate !== undefined && !estimate.isLate
  // The office keeps its own row for changing a booking or tracing a late technician.
  const showsVendorRow = hasOwnPhone && !isOnTime

  return (
    <>
      <ListRow
        isCompact
        leading={
          showsAvatars && <Avatar name={technicianName} userId={technicianId} />
        }
        title={technicianName}
        subtitle={
          showsVendorRow ? t("technicianCaption") : `${vendor.name}\n${rates}`
        }
        action={
          <CallButton
            contact={hasOwnPhone ? technician : vendor}
            isRound={isInCard}
          />
        }
      />
      {showsVendorRow && vendorRow}
    </>
  )
}
