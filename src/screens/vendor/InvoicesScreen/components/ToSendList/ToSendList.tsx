import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import { useTranslation } from "react-i18next"
import { type JobFilters, useJobs } from "services/api/jobs"
import MissingAddressNotice from "../MissingAddressNotice/MissingAddressNotice"
import ToSendRow from "../ToSendRow/ToSendRow"

const JOBS_TO_INVOICE: JobFilters = {
  segment: "current",
  ordering: "urgent",
  nextStep: ["submit_invoice", "revise_invoice"],
}

type Props = { onViewOwed: () => void }

export default function ToSendList({ onViewOwed }: Props) {
  const { t } = useTranslation("receivables")
  const jobs = useJobs(JOBS_TO_INVOICE)

  return (
    <PagedList
      query={jobs}
      items={jobs.data}
      keyExtractor={(job) => job.id}
      renderItem={({ item }) => <ToSendRow job={item} />}
      header={<MissingAddressNotice />}
      empty={
        <EmptyState
          illustration="inbox"
          title={t("toSend.emptyTitle")}
          message={t("toSend.emptyMessage")}
          action={{
            label: t("viewOwed"),
            variant: "secondary",
            onPress: onViewOwed,
          }}
        />
      }
    />
  )
}
