import Icon from "components/Icon/Icon"
import ReloadingImage from "components/ReloadingImage/ReloadingImage"
import ImageIcon from "lucide-react-native/icons/image"
import type { ReactNode } from "react"
import { View } from "react-native"
import styles from "./styles"

type Props = { uri: string; size: number; children?: ReactNode }

/** A square photo, with a placeholder icon until it loads. `children` overlay it. */
export default function Thumbnail({ uri, size, children }: Props) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon icon={ImageIcon} color="secondary" />
      <ReloadingImage uri={uri} style={styles.image} />
      {children}
    </View>
  )
}
