import Screen from "components/Screen/Screen"
import Skeleton from "components/Skeleton/Skeleton"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useVendorTeam } from "hooks/useVendorTeam"
import ScheduleHeader from "./components/ScheduleHeader/ScheduleHeader"
import TeamSchedule from "./components/TeamSchedule/TeamSchedule"
import VisitAgenda from "./components/VisitAgenda/VisitAgenda"

export default function ScheduleScreen() {
  const { members, hasTeam, isLoading } = useVendorTeam()

  if (isLoading) {
    return (
      <Screen header={<ScheduleHeader />}>
        <Skeleton>
          <SkeletonRows />
        </Skeleton>
      </Screen>
    )
  }
  return hasTeam ? <TeamSchedule members={members} /> : <VisitAgenda />
}
