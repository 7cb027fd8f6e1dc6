import EmptyState from "components/EmptyState/EmptyState"
import { useTranslation } from "react-i18next"

export default function NoMatches() {
  const { t } = useTranslation("common")
  return (
    <EmptyState
      illustration="search"
      title={t("states.noMatchesTitle")}
      message={t("states.noMatchesMessage")}
    />
  )
}
