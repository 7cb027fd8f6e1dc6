import IconText from "components/IconText/IconText"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { useNow } from "hooks/useNow"
import Timer from "lucide-react-native/icons/timer"
import { useTranslation } from "react-i18next"
import { formatDuration } from "utils/durationFormat"

type Props = { deadline: string }

export default function AcceptanceCountdown({ deadline }: Props) {
  const { t } = useTranslation("vendor")
  const remainingMinutes = differenceInMinutes(deadline, useNow(), {
    roundingMethod: "ceil",
  })

  return (
    <IconText
      icon={Timer}
      variant="label"
      color="warning"
      text={
        remainingMinutes > 0
          ? t("inbox.timeLeft", { duration: formatDuration(remainingMinutes) })
          : t("inbox.timeIsUp")
      }
    />
  )
}
