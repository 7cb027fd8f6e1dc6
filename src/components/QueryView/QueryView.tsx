import { useState, type ReactNode } from "react"
import type { StyleProp, ViewStyle } from "react-native"
import FadeInView from "components/FadeInView/FadeInView"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import styles from "./styles"

type Props<Data> = {
  query: QueryState<Data>
  skeleton?: ReactNode
  /** For a section or a sheet rather than a whole screen. */
  isCompact?: boolean
  style?: StyleProp<ViewStyle>
  children: (data: Data) => ReactNode
}

/** Renders `children` whenever `query` has data, even after a failed refetch. */
export default function QueryView<Data>({
  query,
  skeleton,
  isCompact = false,
  style,
  children,
}: Props<Data>) {
  const [wasCached] = useState(query.data !== undefined)

  if (query.data === undefined) {
    return (
      <QueryFallback query={query} skeleton={skeleton} isCompact={isCompact} />
    )
  }
  return (
    <FadeInView
      isAnimated={!wasCached}
      style={[styles.content, !isCompact && styles.fullSize, style]}
    >
      {children(query.data)}
    </FadeInView>
  )
}
