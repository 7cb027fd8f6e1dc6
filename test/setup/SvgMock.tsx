import type { ReactNode } from "react"
import { View, type ViewProps } from "react-native"

export default function SvgMock(props: ViewProps): ReactNode {
  return <View {...props} />
}
