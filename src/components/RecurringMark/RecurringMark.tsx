import Icon from "components/Icon/Icon"
import Repeat from "lucide-react-native/icons/repeat"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

/** Marks a job or visit that a maintenance plan created. */
export default function RecurringMark() {
  const { t } = useTranslation("jobStatus")
  return (
    <View accessible role="img" aria-label={t("recurring")}>
      <Icon icon={Repeat} size={18} color="secondary" />
    </View>
  )
}
