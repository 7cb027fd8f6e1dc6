import AppText from "components/AppText/AppText"
import ChipGroup from "components/ChipGroup/ChipGroup"
import Notice from "components/Notice/Notice"
import Section from "components/Section/Section"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useGroupNames } from "hooks/useGroupNames"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { CategoryGroup } from "services/api/categories"
import { useApiWrite } from "services/api/useApiWrite"
import {
  findPreferredVendor,
  type OrganisationVendor,
  useOrganisationVendors,
} from "services/api/vendorPreferences"
import { showToast } from "services/toast/toast"
import LocationChips from "./components/LocationChips/LocationChips"

type Props = SheetVisibilityProps & {
  vendor: OrganisationVendor
  initialGroup?: CategoryGroup
}

function getDefaultGroup({
  categoryGroups,
  jobCategoryGroups,
}: OrganisationVendor): CategoryGroup | undefined {
  return (
    categoryGroups.find((group) => jobCategoryGroups.includes(group)) ??
    categoryGroups[0]
  )
}

export default function PreferVendorSheet({
  vendor,
  initialGroup = getDefaultGroup(vendor),
  ...sheetProps
}: Props) {
  const { t } = useTranslation("myVendors")
  const { getGroupName } = useGroupNames()
  const vendors = useOrganisationVendors().data ?? []
  const [categoryGroup, setCategoryGroup] = useState(initialGroup)
  const [locationId, setLocationId] = useState<string | null>(null)
  const preferVendor = useApiWrite("POST /vendor-preferences", {
    showsErrorInline: true,
    onSuccess() {
      sheetProps.onClose()
      const message = t("prefer.done", { vendor: vendor.name })
      showToast({ message, tone: "success" })
    },
  })
  const currentVendor =
    categoryGroup && findPreferredVendor(vendors, categoryGroup, locationId)

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t("prefer.title")}
      subtitle={vendor.name}
      error={preferVendor.error}
      primary={{
        label: t("prefer.action"),
        isLoading: preferVendor.isPending,
        onPress: () =>
          preferVendor.mutate({
            vendorId: vendor.id,
            kind: "preferred",
            categoryGroup,
            locationId,
          }),
      }}
    >
      <AppText>{t("introduction")}</AppText>
      <Section title={t("prefer.group")} gap="xs">
        <ChipGroup
          label={t("prefer.group")}
          options={vendor.categoryGroups.map((group) => ({
            value: group,
            label: getGroupName(group),
          }))}
          value={categoryGroup}
          onChange={setCategoryGroup}
        />
      </Section>
      <LocationChips value={locationId} onChange={setLocationId} />
      {currentVendor && currentVendor.id !== vendor.id && (
        <Notice
          message={t("prefer.replaces", { vendor: currentVendor.name })}
        />
      )}
    </Sheet>
  )
}
