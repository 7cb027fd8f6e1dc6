import AppText from "components/AppText/AppText"
import EmptyState from "components/EmptyState/EmptyState"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import PreferVendorSheet from "components/PreferVendorSheet/PreferVendorSheet"
import Section from "components/Section/Section"
import { useItemSheet } from "hooks/useItemSheet"
import Plus from "lucide-react-native/icons/plus"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import {
  findBlock,
  isPreferred,
  type OrganisationVendor,
  type VendorSuggestion,
} from "services/api/vendorPreferences"
import SuggestionRow from "../SuggestionRow/SuggestionRow"
import SuggestionSheet from "../SuggestionSheet/SuggestionSheet"
import VendorRow from "../VendorRow/VendorRow"

type Props = { vendors: OrganisationVendor[]; suggestions: VendorSuggestion[] }

export default function VendorSections({ vendors, suggestions }: Props) {
  const { t } = useTranslation("myVendors")
  const navigation = useRootNavigation()
  const preferSheet = useItemSheet<OrganisationVendor>()
  const suggestionSheet = useItemSheet<VendorSuggestion>()
  const preferredVendors = vendors.filter(isPreferred)
  const blockedVendors = vendors.filter(findBlock)
  const otherVendors = vendors.filter(
    ({ active, preferences }) => active && preferences.length === 0
  )
  const unlinkedSuggestions = suggestions.filter(
    ({ status }) => status !== "linked"
  )
  const hasFirstChoice =
    preferredVendors.length + unlinkedSuggestions.length > 0
  const isEmpty =
    !hasFirstChoice && otherVendors.length + blockedVendors.length === 0

  function suggestVendor() {
    navigation.navigate("SuggestVendor")
  }

  function renderVendor(vendor: OrganisationVendor) {
    return (
      <VendorRow key={vendor.id} vendor={vendor} onPrefer={preferSheet.open} />
    )
  }

  function renderSections() {
    return (
      <>
        <AppText color="secondary">{t("introduction")}</AppText>
        <Section title={t("sections.preferred")}>
          {preferredVendors.map(renderVendor)}
          {unlinkedSuggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion.id}
              suggestion={suggestion}
              onPress={() => suggestionSheet.open(suggestion)}
            />
          ))}
          {!hasFirstChoice && (
            <ListRow
              title={t("suggest.title")}
              subtitle={otherVendors.length > 0 ? t("starHint") : undefined}
              leading={<IconTile icon={Plus} />}
              onPress={suggestVendor}
            />
          )}
        </Section>
        {otherVendors.length > 0 && (
          <Section title={t("sections.other")}>
            {otherVendors.map(renderVendor)}
          </Section>
        )}
        {blockedVendors.length > 0 && (
          <Section title={t("sections.blocked")}>
            {blockedVendors.map(renderVendor)}
          </Section>
        )}
      </>
    )
  }

  return (
    <>
      {isEmpty ? (
        <EmptyState
          illustration="team"
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={{ label: t("suggest.title"), onPress: suggestVendor }}
        />
      ) : (
        renderSections()
      )}
      {preferSheet.item && (
        <PreferVendorSheet
          {...preferSheet.sheetProps}
          vendor={preferSheet.item}
        />
      )}
      {suggestionSheet.item && (
        <SuggestionSheet
          {...suggestionSheet.sheetProps}
          suggestion={suggestionSheet.item}
        />
      )}
    </>
  )
}
