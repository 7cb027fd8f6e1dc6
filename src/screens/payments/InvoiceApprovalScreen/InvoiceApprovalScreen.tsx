import ActionFooter from "components/ActionFooter/ActionFooter"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useItemSheet } from "hooks/useItemSheet"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { BatchInvoice } from "services/api/invoiceBatch"
import { useInvoicesToApprove } from "services/api/payables"
import type { Schemas } from "services/api/types"
import { joinDetails } from "utils/text"
import SelectionHeader from "../components/SelectionHeader/SelectionHeader"
import { formatTotal } from "../formatTotal"
import { useInvoiceSelection } from "../hooks/useInvoiceSelection"
import ApprovalRow from "./components/ApprovalRow/ApprovalRow"
import BatchApprovalSheet from "./components/BatchApprovalSheet/BatchApprovalSheet"
import styles from "./styles"
import { toBatchInvoice } from "./toBatchInvoice"

type Invoice = Schemas["InvoiceSummary"]
type Heading = "matchingHeading" | "reviewHeading"
type ListItem = Invoice | Heading

function buildSection(heading: Heading, invoices: Invoice[]): ListItem[] {
  return invoices.length > 0 ? [heading, ...invoices] : []
}

export default function InvoiceApprovalScreen({
  navigation,
  route,
}: ScreenProps<"InvoiceApproval">) {
  const { t } = useTranslation("invoiceBatch")
  const locationId = route.params?.locationId
  const query = useInvoicesToApprove(locationId)
  const confirmation = useItemSheet<{
    invoices: BatchInvoice[]
    currency: string
  }>()

  const invoices = query.data ?? []
  const [firstInvoice] = invoices
  const matchingInvoices = invoices.filter((invoice) => !invoice.needsReview)
  const reviewInvoices = invoices.filter((invoice) => invoice.needsReview)
  const matchingIds = matchingInvoices.map(({ id }) => id)
  const selection = useInvoiceSelection(
    matchingIds,
    query.data !== undefined && !query.isFetching
  )
  const selectedInvoices = matchingInvoices
    .filter(({ id }) => selection.isSelected(id))
    .map(toBatchInvoice)

  function showPayments() {
    navigation.popTo("Tabs", {
      screen: "Payments",
      params: { segment: "toPay" },
    })
  }

  function describeList({ currency, locationName }: Invoice): string {
    return joinDetails([
      t("invoiceCount", { count: invoices.length }),
      formatTotal(invoices.map(toBatchInvoice), currency),
      locationId && locationName,
    ])
  }

  function renderFooter({ currency }: Invoice) {
    const count = selectedInvoices.length
    const amount = formatTotal(selectedInvoices, currency)
    return (
      <ActionFooter
        isOnlineOnly
        primary={{
          label:
            count > 0
              ? t("approval.open", { invoiceCount: count, amount })
              : t("selection.empty"),
          isDisabled: count === 0,
          onPress() {
            selection.freeze()
            confirmation.open({ invoices: selectedInvoices, currency })
          },
        }}
      />
    )
  }

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (item === "matchingHeading") {
      return (
        <SelectionHeader
          title={t("approval.matching", { count: matchingIds.length })}
          invoiceIds={matchingIds}
          selection={selection}
        />
      )
    }
    if (item === "reviewHeading") {
      return (
        <View style={index > 0 && styles.nextSection}>
          <SectionHeader
            title={t("approval.review", { count: reviewInvoices.length })}
          />
        </View>
      )
    }
    return <ApprovalRow invoice={item} selection={selection} />
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t("approval.title")}
          subtitle={firstInvoice && describeList(firstInvoice)}
        />
      }
      footer={matchingInvoices[0] && renderFooter(matchingInvoices[0])}
    >
      <PagedList
        query={query}
        items={[
          ...buildSection("matchingHeading", matchingInvoices),
          ...buildSection("reviewHeading", reviewInvoices),
        ]}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => (typeof item === "string" ? item : "invoice")}
        renderItem={renderItem}
        empty={
          <EmptyState
            illustration="inbox"
            title={t("approval.emptyTitle")}
            message={t("approval.emptyMessage")}
            action={{
              label: t("approval.viewPayable"),
              variant: "secondary",
              onPress: showPayments,
            }}
          />
        }
      />
      {confirmation.item && (
        <BatchApprovalSheet
          {...confirmation.sheetProps}
          {...confirmation.item}
          matchingIds={matchingIds}
          onViewPayable={showPayments}
        />
      )}
    </Screen>
  )
}
