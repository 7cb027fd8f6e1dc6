import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useTranslation } from "react-i18next"
import Skeleton from "components/Skeleton/Skeleton"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import TextButton from "components/TextButton/TextButton"
import type { PagedQuery } from "services/api/pagination"

type Props = { query: PagedQuery<unknown> }

export default function NextPageStatus({ query }: Props) {
  const { t } = useTranslation("common")

  if (query.isFetchingNextPage) {
    return (
      <Skeleton>
        <SkeletonRows count={1} />
      </Skeleton>
    )
  }
  if (query.isFetchNextPageError) {
    return (
      <TextButton
        isCentered
        icon={RotateCw}
        label={t("states.retryNextPage")}
        onPress={query.fetchNextPage}
      />
    )
  }
  return null
}
