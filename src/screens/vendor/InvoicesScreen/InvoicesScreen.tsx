import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import TabHeader from "components/TabHeader/TabHeader"
import TextButton from "components/TextButton/TextButton"
import Share from "lucide-react-native/icons/share"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useApiQuery } from "services/api/useApiQuery"
import OwedList from "./components/OwedList/OwedList"
import PaidList from "./components/PaidList/PaidList"
import ToSendList from "./components/ToSendList/ToSendList"
import styles from "./styles"

type Segment = "toSend" | "owed" | "paid"

export default function InvoicesScreen() {
  const { t } = useTranslation(["receivables", "payments"])
  const { navigate } = useRootNavigation()
  const [segment, setSegment] = useState<Segment>("owed")
  const toSendCount = useApiQuery("/receivables").data?.toSendCount

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t("title")}
          trailing={
            <TextButton
              icon={Share}
              label={t("payments:spending.export")}
              style={styles.headerButton}
              onPress={() => navigate("InvoiceExport")}
            />
          }
        >
          <SegmentedControl<Segment>
            segments={[
              {
                value: "toSend",
                label: t("toSend.title"),
                badgeCount: toSendCount,
              },
              { value: "owed", label: t("owed.title") },
              { value: "paid", label: t("paid.title") },
            ]}
            value={segment}
            onChange={setSegment}
          />
        </TabHeader>
      }
    >
      {segment === "toSend" && (
        <ToSendList onViewOwed={() => setSegment("owed")} />
      )}
      {segment === "owed" && (
        <OwedList onViewToSend={() => setSegment("toSend")} />
      )}
      {segment === "paid" && <PaidList onViewOwed={() => setSegment("owed")} />}
    </Screen>
  )
}
