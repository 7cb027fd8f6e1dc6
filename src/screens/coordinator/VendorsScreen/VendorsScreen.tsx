import EmptyState from "components/EmptyState/EmptyState"
import IconButton from "components/IconButton/IconButton"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Row from "components/Row/Row"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import TabHeader from "components/TabHeader/TabHeader"
import TextButton from "components/TextButton/TextButton"
import { useSearchText } from "hooks/useSearchText"
import FileUp from "lucide-react-native/icons/file-up"
import Plus from "lucide-react-native/icons/plus"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { usePagedQuery } from "services/api/pagination"
import type { Vendor } from "services/api/vendors"
import SuggestionsLink from "./components/SuggestionsLink/SuggestionsLink"
import VendorRow from "./components/VendorRow/VendorRow"

const SEGMENTS = ["active", "archived"] as const

function renderRow({ item }: { item: Vendor }) {
  return <VendorRow vendor={item} />
}

export default function VendorsScreen() {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("active")
  const { text, setText, search } = useSearchText()
  const vendors = usePagedQuery("/vendors", {
    params: { query: { search, active: segment === "active" } },
    keepsPreviousRows: Boolean(search),
  })

  const importAction = {
    label: t("vendors.import"),
    onPress: () => navigation.navigate("VendorImport"),
  }
  const addAction = {
    label: t("vendors.add"),
    onPress: () => navigation.navigate("NewVendor"),
  }

  function renderEmptyState() {
    if (search) return <NoMatches />
    if (segment === "archived") {
      return (
        <EmptyState
          illustration="inbox"
          title={t("vendors.noArchivedTitle")}
          message={t("vendors.noArchivedMessage")}
        />
      )
    }
    return (
      <EmptyState
        illustration="team"
        title={t("vendors.emptyTitle")}
        message={t("vendors.emptyMessage")}
        action={importAction}
      >
        <TextButton isCentered {...addAction} />
      </EmptyState>
    )
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={t("vendors.title")}
          trailing={
            <Row gap="xxs">
              <IconButton icon={FileUp} {...importAction} />
              <IconButton icon={Plus} {...addAction} />
            </Row>
          }
        >
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t("vendors.searchPlaceholder")}
          />
          <SegmentedControl
            segments={SEGMENTS.map((value) => ({
              value,
              label: t(`vendors.segments.${value}`),
            }))}
            value={segment}
            onChange={setSegment}
          />
        </TabHeader>
      }
    >
      <PagedList
        key={segment}
        query={vendors}
        items={vendors.data}
        keyExtractor={(vendor) => vendor.id}
        renderItem={renderRow}
        header={
          segment === "active" && !search ? <SuggestionsLink /> : undefined
        }
        empty={renderEmptyState()}
      />
    </Screen>
  )
}
