import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useItemSheet } from "hooks/useItemSheet"
import { useTranslation } from "react-i18next"
import { useCategories } from "services/api/categories"
import type { MaintenanceRule } from "services/api/tailoring"
import { useApiQuery } from "services/api/useApiQuery"
import RuleSheet from "./components/RuleSheet/RuleSheet"

export default function MaintenanceRulesScreen() {
  const { t } = useTranslation(["maintenance", "common"])
  const rules = useApiQuery("/maintenance-rules", {
    select: (page) => page.results,
  })
  const categories = useCategories().data
  const ruleSheet = useItemSheet<MaintenanceRule["key"]>()
  const openRule = rules.data?.find(({ key }) => key === ruleSheet.item)

  function renderRule(rule: MaintenanceRule) {
    const category = categories?.find(({ slug }) => slug === rule.categorySlug)
    const isEdited = rule.everyDays !== rule.defaultEveryDays
    return (
      <ListRow
        title={t(`rules.keys.${rule.key}.title`)}
        status={
          isEdited
            ? t("rules.changedFrom", { days: rule.defaultEveryDays })
            : undefined
        }
        statusColor="info"
        subtitle={t(`rules.keys.${rule.key}.condition`)}
        value={t("common:time.days", { count: rule.everyDays })}
        leading={<CategoryIcon categoryId={category?.id} />}
        onPress={() => ruleSheet.open(rule.key)}
      />
    )
  }

  return (
    <Screen isScrollable={false} header={<Header title={t("rules.title")} />}>
      <PagedList
        query={rules}
        items={rules.data}
        keyExtractor={(rule) => rule.key}
        renderItem={({ item }) => renderRule(item)}
        header={<Notice tone="neutral" message={t("rules.hint")} />}
        empty={null}
      />
      {openRule && <RuleSheet {...ruleSheet.sheetProps} rule={openRule} />}
    </Screen>
  )
}
