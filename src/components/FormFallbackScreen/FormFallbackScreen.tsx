import Header from "components/Header/Header"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import { sizes } from "styles/theme"

type Props = { title: string; query: QueryState<unknown> }

/** Rendered instead of a form until `query` has loaded its initial values. */
export default function FormFallbackScreen({ title, query }: Props) {
  return (
    <Screen header={<Header title={title} />}>
      <QueryFallback
        query={query}
        skeleton={<SkeletonCards count={4} height={sizes.field} />}
      />
    </Screen>
  )
}
