import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import IconButton from "components/IconButton/IconButton"
import { useExternalLinks } from "hooks/useExternalLinks"
import type { Schemas } from "services/api/types"
import styles from "./styles"

type Props = { contact: Schemas["Contact"]; isRound?: boolean }

export default function CallButton({
  contact: { name, phone },
  isRound = false,
}: Props) {
  const { t } = useTranslation("job")
  const { callPhone } = useExternalLinks()
  if (!phone) return null
  return (
    <IconButton
      icon={Phone}
      size={22}
      variant={isRound ? "round" : "plain"}
      label={t("contacts.call", { name })}
      onPress={() => callPhone(phone)}
      style={!isRound && styles.button}
    />
  )
}
