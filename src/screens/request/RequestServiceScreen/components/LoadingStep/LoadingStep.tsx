import Column from "components/Column/Column"
import Header from "components/Header/Header"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import Screen from "components/Screen/Screen"
import Skeleton from "components/Skeleton/Skeleton"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useTranslation } from "react-i18next"
import { sizes } from "styles/theme"

type Props = {
  /** The query that blocks the form. Its error is rendered here. */
  query?: QueryState<unknown>
}

export default function LoadingStep({ query }: Props) {
  const { t } = useTranslation("request")
  const skeleton = (
    <Column gap="md">
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock height={sizes.touchTarget} />
      <SkeletonRows />
    </Column>
  )
  return (
    <Screen header={<Header title={t("title")} />}>
      {query ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <Skeleton>{skeleton}</Skeleton>
      )}
    </Screen>
  )
}
