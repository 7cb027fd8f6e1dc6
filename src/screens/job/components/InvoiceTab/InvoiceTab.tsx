import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import Column from "components/Column/Column"
import Section from "components/Section/Section"
import type { JobDetail } from "services/api/jobs"
import CurrentInvoice from "../CurrentInvoice/CurrentInvoice"
import EmptyTab from "../EmptyTab/EmptyTab"
import PastPricedDocument from "../PastPricedDocument/PastPricedDocument"

type Props = {
  job: JobDetail
  /** Rendered between the total and the lines. */
  notices: ReactNode
}

export default function InvoiceTab({ job, notices }: Props) {
  const { t } = useTranslation("job")
  const [invoice, ...pastInvoices] = job.invoices
  if (!invoice) return <EmptyTab job={job} tab="invoice" />

  return (
    <Column gap="md">
      <CurrentInvoice job={job} invoice={invoice} notices={notices} />
      {pastInvoices.length > 0 && (
        <Section title={t("invoice.history")}>
          {pastInvoices.map((pastInvoice, index) => (
            <PastPricedDocument
              key={pastInvoice.id}
              job={job}
              pricedDocument={pastInvoice}
              hasDivider={index < pastInvoices.length - 1}
            />
          ))}
        </Section>
      )}
    </Column>
  )
}
