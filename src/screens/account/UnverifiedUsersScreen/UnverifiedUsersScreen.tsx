import Avatar from "components/Avatar/Avatar"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import { useDisclosure } from "hooks/useDisclosure"
import { useSearchText } from "hooks/useSearchText"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { usePagedQuery } from "services/api/pagination"
import type { Schemas } from "services/api/types"
import UnverifiedUserActions from "./components/UnverifiedUserActions/UnverifiedUserActions"
import styles from "./styles"

export default function UnverifiedUsersScreen() {
  const { t } = useTranslation("account")
  const { text, setText, search } = useSearchText()
  const users = usePagedQuery("/unverified-users", {
    params: { query: { search } },
    keepsPreviousRows: true,
  })
  const menu = useDisclosure()
  const [selectedUser, setSelectedUser] = useState<Schemas["UnverifiedUser"]>()

  function handleSelect(user: Schemas["UnverifiedUser"]) {
    setSelectedUser(user)
    menu.open()
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("unverified.title")} />}
    >
      <View style={styles.search}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("unverified.searchPlaceholder")}
        />
      </View>
      <PagedList
        query={users}
        items={users.data}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => (
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            status={user.companyName ?? undefined}
            subtitle={user.email || t("unverified.noAddress")}
            onPress={() => handleSelect(user)}
          />
        )}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              illustration="team"
              title={t("unverified.emptyTitle")}
              message={t("unverified.emptyMessage")}
            />
          )
        }
      />
      {selectedUser && (
        <UnverifiedUserActions menu={menu} user={selectedUser} />
      )}
    </Screen>
  )
}
