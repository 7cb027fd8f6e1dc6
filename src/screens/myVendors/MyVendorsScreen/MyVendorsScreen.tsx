import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import { useAllPagesQuery } from "services/api/pagination"
import { useOrganisationVendors } from "services/api/vendorPreferences"
import VendorSections from "./components/VendorSections/VendorSections"

export default function MyVendorsScreen({
  navigation,
}: ScreenProps<"MyVendors">) {
  const { t } = useTranslation("myVendors")
  const vendorsQuery = useOrganisationVendors()
  const suggestionsQuery = useAllPagesQuery("/vendor-suggestions")
  const locationCount = useLocations().data?.length ?? 0

  return (
    <Screen
      header={
        <Header
          title={t("title")}
          subtitle={locationCount > 1 ? t("allLocations") : undefined}
          trailing={
            <IconButton
              icon={Plus}
              label={t("suggest.title")}
              onPress={() => navigation.navigate("SuggestVendor")}
            />
          }
        />
      }
      onRefresh={() =>
        Promise.all([vendorsQuery.refetch(), suggestionsQuery.refetch()])
      }
    >
      <QueryView query={vendorsQuery}>
        {(vendors) => (
          <QueryView query={suggestionsQuery}>
            {(suggestions) => (
              <VendorSections vendors={vendors} suggestions={suggestions} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  )
}
