import TextButton from "components/TextButton/TextButton"
import { useExternalLinks } from "hooks/useExternalLinks"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import { useVendor } from "services/api/vendors"

export default function CallVendorButton({ vendorId }: { vendorId: string }) {
  const { t } = useTranslation("coordinator")
  const { callPhone } = useExternalLinks()
  const { data: vendor } = useVendor(vendorId)
  if (!vendor?.phone) return null

  return (
    <TextButton
      isCentered
      icon={Phone}
      label={t("vendor.call", { vendor: vendor.name })}
      onPress={() => callPhone(vendor.phone)}
    />
  )
}
