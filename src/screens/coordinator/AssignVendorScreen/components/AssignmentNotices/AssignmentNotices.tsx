import JobWarnings from "components/JobWarnings/JobWarnings"
import Notice from "components/Notice/Notice"
import { useDisclosure } from "hooks/useDisclosure"
import { useExternalLinks } from "hooks/useExternalLinks"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import Percent from "lucide-react-native/icons/percent"
import Receipt from "lucide-react-native/icons/receipt"
import Store from "lucide-react-native/icons/store"
import Truck from "lucide-react-native/icons/truck"
import { useTranslation } from "react-i18next"
import TaxSheet from "screens/coordinator/components/TaxSheet/TaxSheet"
import type { JobDetail } from "services/api/jobs"
import type { JobMatches } from "services/api/matches"
import { formatMoney } from "utils/numberFormat"

type Props = { job: JobDetail; facts: JobMatches; onTaxChanged: () => void }

export default function AssignmentNotices({ job, facts, onTaxChanged }: Props) {
  const { t } = useTranslation("coordinator")
  const taxSheet = useDisclosure()
  const { callPhone } = useExternalLinks()
  const { vendor } = job
  const { matches } = facts
  const isAreaUnserved =
    matches.length > 0 && matches.every((match) => !match.isInArea)

  return (
    <>
      {vendor && (
        <Notice
          icon={Truck}
          title={t("notices.currentVendor", { vendor: vendor.name })}
          action={
            vendor.phone
              ? {
                  label: t("notices.callVendor"),
                  onPress: () => callPhone(vendor.phone),
                }
              : undefined
          }
        />
      )}
      <JobWarnings job={job} />
      {facts.isFirstJob && (
        <Notice icon={Store} title={t("notices.firstJob")} />
      )}
      {facts.unpaidInvoiceCount > 0 && (
        <Notice
          icon={Receipt}
          title={t("notices.unpaid", {
            count: facts.unpaidInvoiceCount,
            total: formatMoney(facts.unpaidInvoiceTotal, job.currency),
          })}
        />
      )}
      {!facts.isTaxRateSet && (
        <Notice
          tone="warning"
          icon={Percent}
          title={t("notices.taxTitle")}
          message={t("notices.taxMessage")}
          action={{ label: t("tax.set"), onPress: taxSheet.open }}
        />
      )}
      {isAreaUnserved && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          title={t("notices.unservedTitle", {
            postcode: job.location.postcode,
          })}
          message={t("notices.unservedMessage")}
        />
      )}
      <TaxSheet
        location={{
          ...job.location,
          taxRate: job.taxRate,
          isLabourTaxed: job.isLabourTaxed,
          isTaxRateSet: facts.isTaxRateSet,
        }}
        isOpen={taxSheet.isOpen}
        onClose={taxSheet.close}
        onSaved={onTaxChanged}
      />
    </>
  )
}
