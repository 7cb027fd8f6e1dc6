import { useIsFocused } from "@react-navigation/native"
import TransferBanner from "components/TransferBanner/TransferBanner"
import { FilePicksContext } from "hooks/useFilePicks"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import HeaderBar from "./components/HeaderBar/HeaderBar"
import { HeaderContext, type HeaderProps } from "./HeaderContext"
import styles from "./styles"

type Props = { children: ReactNode }

/**
 * Renders a route's top inset and header. The header stays mounted when loaded
 * content replaces a fallback in `children`, so a press on Back is not lost.
 */
export default function ScreenLayout({ children }: Props) {
  // The native SafeAreaView ignores the context, whose top inset
  // `OfflineBanner` sets to 0.
  const insets = useSafeAreaInsets()
  const [headerProps, setHeaderProps] = useState<HeaderProps | null>(null)
  const [filePicks] = useState(() => new Set<Promise<boolean>>())
  const isFocused = useIsFocused()

  return (
    <View style={[styles.layout, { paddingTop: insets.top }]}>
      <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        {headerProps && <HeaderBar {...headerProps} />}
        {isFocused && <TransferBanner />}
      </View>
      <HeaderContext value={setHeaderProps}>
        <FilePicksContext value={filePicks}>{children}</FilePicksContext>
      </HeaderContext>
    </View>
  )
}
