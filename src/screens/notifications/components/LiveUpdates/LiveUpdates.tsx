import { useOfflineVisits } from "hooks/useOfflineVisits"
import { usePushRegistration } from "services/realtime/push"
import { useLiveUpdates } from "services/realtime/useLiveUpdates"
import NotificationBanner from "../NotificationBanner/NotificationBanner"

/** Keeps the signed-in user's data current, and registers for push. Mount it once. */
export default function LiveUpdates() {
  useLiveUpdates()
  usePushRegistration()
  useOfflineVisits()
  return <NotificationBanner />
}
