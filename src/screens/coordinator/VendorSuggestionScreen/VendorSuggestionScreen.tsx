import ActionFooter from "components/ActionFooter/ActionFooter"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import Screen from "components/Screen/Screen"
import { useDisclosure } from "hooks/useDisclosure"
import { useExternalLinks } from "hooks/useExternalLinks"
import Link from "lucide-react-native/icons/link"
import Phone from "lucide-react-native/icons/phone"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import { useVendorSuggestion } from "services/api/vendorPreferences"
import LinkSheets from "./components/LinkSheets/LinkSheets"
import SuggestionFacts from "./components/SuggestionFacts/SuggestionFacts"

const DECLINE_REASONS = ["unreachable", "rates", "insurance"] as const

export default function VendorSuggestionScreen({
  navigation,
  route,
}: ScreenProps<"VendorSuggestion">) {
  const { t } = useTranslation("myVendors")
  const { suggestionId } = route.params
  const query = useVendorSuggestion(suggestionId)
  const { callPhone } = useExternalLinks()
  const linkSheet = useDisclosure()
  const declineSheet = useDisclosure()
  const declineSuggestion = useApiWrite(
    "POST /vendor-suggestions/{suggestionId}/decline",
    {
      params: { path: { suggestionId } },
      showsErrorInline: true,
      invalidatesOn: "settled",
      onSuccess: declineSheet.close,
    }
  )
  const { name = t("review.title"), phone, status } = query.data ?? {}

  return (
    <Screen
      header={
        <Header
          title={name}
          trailing={
            phone ? (
              <IconButton
                icon={Phone}
                label={t("call", { vendor: name })}
                onPress={() => callPhone(phone)}
              />
            ) : undefined
          }
        />
      }
      footer={
        status === "pending" && (
          <ActionFooter
            isOnlineOnly
            primary={{
              label: t("review.add"),
              onPress: () =>
                navigation.navigate("AddSuggestedVendor", { suggestionId }),
            }}
            secondary={{
              label: t("review.decline"),
              onPress: declineSheet.open,
            }}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(suggestion) => (
          <>
            <SuggestionFacts suggestion={suggestion} />
            {status === "pending" && (
              <ListRow
                title={t("review.link")}
                subtitle={t("review.linkHint")}
                leading={<IconTile icon={Link} />}
                onPress={linkSheet.open}
              />
            )}
            <LinkSheets
              suggestion={suggestion}
              isOpen={linkSheet.isOpen}
              onClose={linkSheet.close}
            />
          </>
        )}
      </QueryView>
      <ReasonSheet
        isOpen={declineSheet.isOpen}
        onClose={declineSheet.close}
        title={t("review.declineTitle", { vendor: name })}
        message={t("review.declineMessage")}
        suggestions={DECLINE_REASONS.map((key) =>
          t(`review.declineReasons.${key}`)
        )}
        submitLabel={t("review.decline")}
        onSubmit={(reason) => declineSuggestion.mutate({ reason })}
        isLoading={declineSuggestion.isPending}
        error={declineSuggestion.error}
      />
    </Screen>
  )
}
