import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import styles from "./styles"

type Props = { label: string; value: string }

export default function StatTile({ label, value }: Props) {
  return (
    <Card style={styles.tile}>
      <View accessible>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="header">{value}</AppText>
      </View>
    </Card>
  )
}
