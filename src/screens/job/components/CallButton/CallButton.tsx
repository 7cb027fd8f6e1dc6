import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import IconButton from "components/IconButton/IconButton"
import { useExternalLinks } from "hooks/useExternalLinks"
import type { Schemas } from "services/api/types"
import styles from "./styles"

type Props = { contact: Schemas["Contact"] }

export default function CallButton({ contact: { name, phone } }: Props) {
  const { t } = useTranslation("job")
  const { callPhone } = useExternalLinks()
  if (!phone) return null
  return (
    <IconButton
      icon={Phone}
      size={22}
      label={t("contacts.call", { name })}
      onPress={() => callPhone(phone)}
      style={styles.button}
    />
  )
}
