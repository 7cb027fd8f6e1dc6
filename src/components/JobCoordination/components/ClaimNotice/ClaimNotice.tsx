import Avatar from "components/Avatar/Avatar"
import Button from "components/Button/Button"
import ListRow from "components/ListRow/ListRow"
import { useIsLargeText } from "hooks/useIsLargeText"
import { useIsOnline } from "hooks/useIsOnline"
import { useTranslation } from "react-i18next"
import { useClaimJob, useReleaseClaim } from "services/api/dispatch"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { describeClaim } from "utils/dispatchText"

export default function ClaimNotice({ job }: { job: JobDetail }) {
  const { t } = useTranslation("dispatch")
  const user = useCurrentUser()
  const isOnline = useIsOnline()
  const isLargeText = useIsLargeText()
  const claim = useClaimJob(job.id)
  const release = useReleaseClaim(job.id)
  const { claimedById } = job
  const isOwn = claimedById === user.id
  const mutation = isOwn ? release : claim

  const button = (
    <Button
      isCompact
      // After a release, a rule may assign the job at once.
      isIrreversible
      variant="secondary"
      label={t(isOwn ? "claim.release" : "claim.takeOver")}
      isDisabled={!isOnline}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ expectedValues: { claimedById } })}
    />
  )

  return (
    <>
      <ListRow
        isCompact
        title={describeClaim(job, user.id)}
        subtitle={t("claim.effect")}
        leading={
          <Avatar
            name={job.claimedByName ?? ""}
            tone={isOwn ? "success" : "info"}
          />
        }
        action={!isLargeText && button}
      />
      {isLargeText && button}
    </>
  )
}
