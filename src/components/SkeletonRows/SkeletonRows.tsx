import { View } from "react-native"
import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import Row from "components/Row/Row"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"
import { sizes } from "styles/theme"
import styles from "./styles"

type Props = { count?: number }

/** Placeholders in the shape of `ListRow`. */
export default function SkeletonRows({ count = 6 }: Props) {
  return (
    <View>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>
          <Row gap="md" style={styles.row}>
            <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} />
            <Column isFlexible gap="sm">
              <SkeletonBlock
                width={index % 2 === 0 ? "60%" : "75%"}
                height={14}
              />
              <SkeletonBlock width="40%" height={10} />
            </Column>
          </Row>
          <Divider />
        </View>
      ))}
    </View>
  )
}
