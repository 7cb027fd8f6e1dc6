import AppText from "components/AppText/AppText"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { FormPhoto } from "services/api/uploads"
import ChatPhoto from "../ChatPhoto/ChatPhoto"
import styles from "./styles"

type Props = {
  isOwn: boolean
  author?: string
  text: string
  photo: FormPhoto | null
  /** The time or delivery state under the bubble. */
  children: ReactNode
}

export default function Bubble({
  isOwn,
  author,
  text,
  photo,
  children,
}: Props) {
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {author ? (
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {author}
        </AppText>
      ) : null}
      {photo && <ChatPhoto photo={photo} />}
      {text ? (
        <View
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
        >
          <AppText selectable color={isOwn ? "inverse" : "primary"}>
            {text}
          </AppText>
        </View>
      ) : null}
      {children}
    </View>
  )
}
