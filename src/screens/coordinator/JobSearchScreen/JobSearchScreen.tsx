import Header from "components/Header/Header"
import JobRow from "components/JobRow/JobRow"
import NoMatches from "components/NoMatches/NoMatches"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SearchField from "components/SearchField/SearchField"
import { useSearchText } from "hooks/useSearchText"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useJobs } from "services/api/jobs"
import styles from "./styles"

export default function JobSearchScreen() {
  const { t } = useTranslation("coordinator")
  const { text, setText, search } = useSearchText()
  const jobs = useJobs(search ? { search } : {}, { keepsPreviousRows: true })

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t("jobSearch.title")} />}
    >
      <View style={styles.search}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          placeholder={t("jobSearch.placeholder")}
        />
      </View>
      <PagedList
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobRow job={item} />}
        empty={<NoMatches />}
      />
    </Screen>
  )
}
