import { usePushRegistration } from "services/realtime/push"
import { useLiveUpdates } from "services/realtime/useLiveUpdates"
import NotificationBanner from "../NotificationBanner/NotificationBanner"

/** Connects the signed-in user to socket events and push. Mount it once. */
export default function LiveUpdates() {
  useLiveUpdates()
  usePushRegistration()
  return <NotificationBanner />
}
