import type { ReactNode } from "react"
import { View } from "react-native"
import { useBottomPadding } from "hooks/useBottomPadding"
import styles from "./styles"

type Props = { children: ReactNode }

export default function Footer({ children }: Props) {
  const paddingBottom = useBottomPadding()
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>
}
