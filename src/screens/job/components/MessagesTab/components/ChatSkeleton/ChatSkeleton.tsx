import Row from "components/Row/Row"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"
import { View } from "react-native"
import styles from "./styles"

const BUBBLES = [
  { justify: "flex-start", width: "70%", height: 58 },
  { justify: "flex-end", width: "50%", height: 38 },
  { justify: "flex-start", width: "60%", height: 38 },
  { justify: "flex-end", width: "75%", height: 58 },
] as const

export default function ChatSkeleton() {
  return (
    <View>
      {BUBBLES.map(({ justify, width, height }) => (
        <Row key={width} justify={justify} style={styles.row}>
          <SkeletonBlock width={width} height={height} />
        </Row>
      ))}
    </View>
  )
}
