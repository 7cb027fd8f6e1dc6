import type { IconComponent } from "components/Icon/Icon"
import Ban from "lucide-react-native/icons/ban"
import Hand from "lucide-react-native/icons/hand"
import MailWarning from "lucide-react-native/icons/mail-warning"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Store from "lucide-react-native/icons/store"
import UserX from "lucide-react-native/icons/user-x"
import type { Schemas } from "services/api/types"

type HoldReason = Schemas["DispatchHoldReason"]

export const HOLD_ICONS: Record<HoldReason, IconComponent> = {
  no_eligible_vendor: MapPinOff,
  attempts_exhausted: UserX,
  under_warranty: ShieldCheck,
  email_unverified: MailWarning,
  new_organisation_limit: Store,
  organisation_suspended: Ban,
  claimed: Hand,
}

export const HOLD_REASONS = Object.keys(HOLD_ICONS) as HoldReason[]
