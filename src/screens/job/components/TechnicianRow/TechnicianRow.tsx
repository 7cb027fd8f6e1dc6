import Avatar from "components/Avatar/Avatar"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import { useIsOnline } from "hooks/useIsOnline"
import { useVendorTeam } from "hooks/useVendorTeam"
import UserPlus from "lucide-react-native/icons/user-plus"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import styles from "./styles"

type Props = { job: JobDetail; onAssign: () => void }

/** Shows the office of a vendor with a team who has `job`. */
export default function TechnicianRow({ job, onAssign }: Props) {
  const { t } = useTranslation("schedule")
  const { hasTeam } = useVendorTeam()
  const isOnline = useIsOnline()
  const { technicianId, technicianName: name } = job
  const canAssign = job.allowedActions.includes("assign_technician")
  const isNeeded = canAssign && job.acceptedAt && !job.workFinishedAt
  if (!hasTeam || (!name && !isNeeded)) return null

  return (
    <Card style={styles.card}>
      <ListRow
        isCompact
        title={name || t("needsTechnician")}
        subtitle={name ? t("assignment.technician") : undefined}
        leading={
          name ? (
            <Avatar name={name} userId={technicianId} />
          ) : (
            <IconTile icon={UserPlus} tone="warning" />
          )
        }
        action={
          canAssign && (
            <Button
              isCompact
              variant="secondary"
              label={t(name ? "assignment.change" : "assignment.assign")}
              accessibilityLabel={t(
                name ? "assignment.changeTitle" : "assignment.title"
              )}
              isDisabled={!isOnline}
              onPress={onAssign}
            />
          )
        }
      />
    </Card>
  )
}
