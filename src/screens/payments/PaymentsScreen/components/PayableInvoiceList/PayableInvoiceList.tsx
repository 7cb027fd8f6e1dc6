import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import PaySheet from "components/PaySheet/PaySheet"
import QueryFallback from "components/QueryFallback/QueryFallback"
import SectionHeader from "components/SectionHeader/SectionHeader"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import WithdrawNoticeSheet from "components/WithdrawNoticeSheet/WithdrawNoticeSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useItemSheet } from "hooks/useItemSheet"
import { RetainedStateContext } from "hooks/useRetainedState"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useCards } from "services/api/cards"
import {
  type PayableInvoice,
  type PayableVendor,
  usePayables,
  useSentPayments,
} from "services/api/payables"
import ApprovalLink from "../ApprovalLink/ApprovalLink"
import PayablesSummary from "../PayablesSummary/PayablesSummary"
import PayableVendorCard from "../PayableVendorCard/PayableVendorCard"
import SentPaymentRow from "../SentPaymentRow/SentPaymentRow"
import VendorPaySheet from "../VendorPaySheet/VendorPaySheet"
import styles from "./styles"

const SUMMARY_HEIGHT = 56
const VENDOR_CARD_HEIGHT = 190

type ListItem = PayableVendor | "sentHeading" | PayableInvoice

type Props = { onViewReceipts: () => void }

function getItemKey(item: ListItem): string {
  if (item === "sentHeading") return item
  return "invoiceId" in item ? item.invoiceId : item.vendorId
}

function getItemType(item: ListItem): string {
  if (item === "sentHeading") return item
  return "invoiceId" in item ? "sentPayment" : "vendor"
}

export default function PayableInvoiceList({ onViewReceipts }: Props) {
  const { t } = useTranslation(["payments", "invoiceBatch"])
  const navigation = useRootNavigation()
  const payablesQuery = usePayables()
  const payables = payablesQuery.data
  // The sent payments follow the last page of vendors.
  const hasSentSection =
    Boolean(payables?.sentCount) && !payablesQuery.hasNextPage
  const sentQuery = useSentPayments(hasSentSection)
  const vendorSheet = useItemSheet<{
    vendor: PayableVendor
    currency: string
  }>()
  const withdrawalSheet = useItemSheet<PayableInvoice>()
  const paySheet = useDisclosure()
  const [selectedJobId, setSelectedJobId] = useState<string>()
  const [retainedState] = useState(() => new Map<string, unknown>())
  // Prefetches the cards, so that a sheet opens with one selected.
  useCards()

  const sentItems: ListItem[] = hasSentSection
    ? ["sentHeading", ...(sentQuery.data ?? [])]
    : []
  const lastQuery = hasSentSection && sentQuery.data ? sentQuery : payablesQuery

  function refetchLists() {
    return Promise.all([
      payablesQuery.refetch(),
      hasSentSection && sentQuery.refetch(),
    ])
  }

  function openJob({ jobId }: PayableInvoice) {
    navigation.navigate("JobDetail", { jobId, tab: "invoice" })
  }

  function payInvoice({ jobId }: PayableInvoice) {
    setSelectedJobId(jobId)
    paySheet.open()
  }

  function payVendor(vendor: PayableVendor, currency: string) {
    const [firstInvoice] = vendor.invoices
    if (firstInvoice && vendor.invoiceCount === 1) payInvoice(firstInvoice)
    else vendorSheet.open({ vendor, currency })
  }

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (!payables) return null
    if (item === "sentHeading") {
      return <SectionHeader title={t("invoiceBatch:payables.sent")} />
    }
    if ("invoiceId" in item) {
      return (
        <SentPaymentRow
          invoice={item}
          onPress={() => openJob(item)}
          onWithdraw={() => withdrawalSheet.open(item)}
        />
      )
    }
    return (
      <PayableVendorCard
        vendor={item}
        currency={payables.currency}
        isPrimary={index === 0}
        onPay={() => payVendor(item, payables.currency)}
        onInvoicePress={(invoice) =>
          invoice.pendingCardId ? payInvoice(invoice) : openJob(invoice)
        }
      />
    )
  }

  return (
    <>
      <PagedList
        query={{ ...lastQuery, refetch: refetchLists }}
        items={[...(payables?.results ?? []), ...sentItems]}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        header={
          <Column gap="md" style={styles.header}>
            <ApprovalLink />
            {payables && payables.invoiceCount + payables.sentCount > 0 && (
              <PayablesSummary payables={payables} />
            )}
          </Column>
        }
        footer={
          hasSentSection && !sentQuery.data ? (
            <QueryFallback
              isCompact
              query={sentQuery}
              skeleton={<SkeletonRows count={2} />}
            />
          ) : undefined
        }
        skeleton={
          <>
            <SkeletonCards count={1} height={SUMMARY_HEIGHT} />
            <SkeletonCards count={2} height={VENDOR_CARD_HEIGHT} />
          </>
        }
        empty={
          <EmptyState
            illustration="inbox"
            title={t("toPay.emptyTitle")}
            message={t("toPay.emptyMessage")}
            action={{
              label: t("toPay.viewReceipts"),
              variant: "secondary",
              onPress: onViewReceipts,
            }}
          />
        }
      />
      {selectedJobId && (
        <PaySheet
          key={selectedJobId}
          jobId={selectedJobId}
          isOpen={paySheet.isOpen}
          onClose={paySheet.close}
        />
      )}
      {vendorSheet.item && (
        <RetainedStateContext value={retainedState}>
          <VendorPaySheet {...vendorSheet.sheetProps} {...vendorSheet.item} />
        </RetainedStateContext>
      )}
      {withdrawalSheet.item?.paymentNotice && (
        <WithdrawNoticeSheet
          {...withdrawalSheet.sheetProps}
          jobId={withdrawalSheet.item.jobId}
          notice={withdrawalSheet.item.paymentNotice}
        />
      )}
    </>
  )
}
