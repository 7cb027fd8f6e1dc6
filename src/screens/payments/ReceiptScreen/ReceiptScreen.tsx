import ActionFooter from "components/ActionFooter/ActionFooter"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import Share from "lucide-react-native/icons/share"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useReceipt, useShareReceiptPdf } from "services/api/payments"
import { joinDetails } from "utils/text"
import ReceiptLines from "./components/ReceiptLines/ReceiptLines"
import ReceiptSummary from "./components/ReceiptSummary/ReceiptSummary"

export default function ReceiptScreen({
  navigation,
  route,
}: ScreenProps<"Receipt">) {
  const { t } = useTranslation("payments")
  const query = useReceipt(route.params.invoiceId)
  const sharePdf = useShareReceiptPdf()

  return (
    <Screen
      header={<Header title={t("receipt.title")} />}
      footer={
        query.data && (
          <ActionFooter
            isOnlineOnly
            primary={{
              label: t("receipt.share"),
              icon: Share,
              isLoading: sharePdf.isPending,
              onPress: () => sharePdf.mutate(query.data),
            }}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards count={3} />}>
        {(receipt) => (
          <>
            <ReceiptSummary receipt={receipt} />
            <ListRow
              leading={
                <CategoryIcon
                  categoryId={receipt.categoryId}
                  group={receipt.categoryGroup}
                />
              }
              title={receipt.title}
              subtitle={joinDetails([
                `#${receipt.jobNumber}`,
                receipt.locationName,
              ])}
              onPress={() =>
                navigation.navigate("JobDetail", { jobId: receipt.jobId })
              }
            />
            <ReceiptLines receipt={receipt} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
