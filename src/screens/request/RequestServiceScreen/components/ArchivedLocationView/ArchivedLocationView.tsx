import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"

type Props = { location: Location }

export default function ArchivedLocationView({ location }: Props) {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()

  return (
    <Screen header={<Header title={t("title")} />}>
      <EmptyState
        illustration="search"
        title={t("archivedLocation.title", { location: location.name })}
        message={t("archivedLocation.message")}
        action={{
          label: t("archivedLocation.action"),
          onPress: () =>
            navigation.replace("RequestService", { orgId: location.orgId }),
        }}
      />
    </Screen>
  )
}
