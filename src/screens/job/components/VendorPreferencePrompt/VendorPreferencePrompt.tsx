import BlockVendorSheet from "components/BlockVendorSheet/BlockVendorSheet"
import Notice from "components/Notice/Notice"
import PreferVendorSheet from "components/PreferVendorSheet/PreferVendorSheet"
import { useItemSheet } from "hooks/useItemSheet"
import Ban from "lucide-react-native/icons/ban"
import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import {
  findBlock,
  findPreferredVendor,
  type OrganisationVendor,
  useOrganisationVendors,
} from "services/api/vendorPreferences"

const MIN_GOOD_RATING = 4
const MAX_BAD_RATING = 2

type Props = { job: JobDetail; rating: number }

/** Offers to prefer or block the vendor of `job`, depending on `rating`. */
export default function VendorPreferencePrompt({ job, rating }: Props) {
  const { t } = useTranslation("myVendors")
  const vendors = useOrganisationVendors().data ?? []
  const preferSheet = useItemSheet<OrganisationVendor>()
  const blockSheet = useItemSheet<OrganisationVendor>()
  const { group } = job.category

  function renderOffer() {
    const vendor = vendors.find(({ id }) => id === job.vendor?.id)
    if (!vendor?.active || findBlock(vendor)) return null
    if (rating <= MAX_BAD_RATING) {
      return (
        <Notice
          tone="neutral"
          icon={Ban}
          message={t("block.offer", { vendor: vendor.name })}
          action={{
            label: t("block.action"),
            color: "accent",
            onPress: () => blockSheet.open(vendor),
          }}
        />
      )
    }
    const canPrefer =
      vendor.categoryGroups.includes(group) &&
      findPreferredVendor(vendors, group, job.locationId) !== vendor
    if (rating < MIN_GOOD_RATING || !canPrefer) return null
    return (
      <Notice
        tone="success"
        icon={Star}
        message={t("prefer.offer", { vendor: vendor.name })}
        action={{
          label: t("prefer.action"),
          onPress: () => preferSheet.open(vendor),
        }}
      />
    )
  }

  return (
    <>
      {renderOffer()}
      {preferSheet.item && (
        <PreferVendorSheet
          {...preferSheet.sheetProps}
          vendor={preferSheet.item}
          initialGroup={group}
        />
      )}
      {blockSheet.item && (
        <BlockVendorSheet {...blockSheet.sheetProps} vendor={blockSheet.item} />
      )}
    </>
  )
}
