import Toggle from "components/Toggle/Toggle"
import { useIsOnline } from "hooks/useIsOnline"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import type { Vendor } from "services/api/vendors"

/** Saves `acceptsEmergencies` of `vendor` on each change. */
export default function EmergencyToggle({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation("vendor")
  const isOnline = useIsOnline()
  const { mutate, isPending, variables } = useApiWrite(
    "PATCH /vendors/{vendorId}",
    {
      params: { path: { vendorId: vendor.id } },
    }
  )
  const pendingValue = isPending ? variables?.acceptsEmergencies : undefined

  return (
    <Toggle
      accessibilityLabel={t("availability.emergencies")}
      value={pendingValue ?? vendor.acceptsEmergencies}
      isDisabled={!isOnline || isPending}
      onChange={(acceptsEmergencies) => mutate({ acceptsEmergencies })}
    />
  )
}
