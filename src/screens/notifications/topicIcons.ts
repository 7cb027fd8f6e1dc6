import type { IconComponent } from "components/Icon/Icon"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import FileText from "lucide-react-native/icons/file-text"
import MessageCircle from "lucide-react-native/icons/message-circle"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import Wrench from "lucide-react-native/icons/wrench"
import type { Schemas } from "services/api/types"

export const TOPIC_ICONS: Record<Schemas["NotificationTopic"], IconComponent> =
  {
    jobs: Wrench,
    quotes: FileText,
    visits: CalendarClock,
    invoices: ReceiptText,
    messages: MessageCircle,
    reminders: AlarmClock,
    maintenance: CalendarCheck,
  }
