import PickerSheet from "components/PickerSheet/PickerSheet"
import { useSearchText } from "hooks/useSearchText"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useJobMatches, type VendorMatch } from "services/api/matches"
import { describeDrawbacks, describePriceAndRating } from "../../matchText"

type Props = {
  job: JobDetail
  isOpen: boolean
  onClose: () => void
  selectedVendorId: string | undefined
  onSelect: (match: VendorMatch | undefined) => void
}

export default function VendorSearchSheet({
  job,
  isOpen,
  onClose,
  selectedVendorId,
  onSelect,
}: Props) {
  const { t } = useTranslation("coordinator")
  const { search, setText } = useSearchText()
  const query = useJobMatches(job, { search, allAreas: true, enabled: isOpen })
  const matches = query.data?.matches ?? []

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("assign.allVendors")}
      query={query}
      options={matches.map((match) => ({
        value: match.vendorId,
        label: match.name,
        subtitle:
          `${describePriceAndRating(match)}\n${describeDrawbacks(match, job)}`.trim(),
      }))}
      value={selectedVendorId}
      onSelect={(vendorId) =>
        onSelect(matches.find((match) => match.vendorId === vendorId))
      }
      onSearch={setText}
    />
  )
}
