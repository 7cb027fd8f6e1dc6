import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import Touchable from "components/Touchable/Touchable"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import styles from "./styles"

const COMMON_GROUPS = [
  "refrigeration",
  "cooking",
  "plumbing",
  "hvac",
  "electrical",
] as const

export default function CategoryShortcuts() {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()

  return (
    <View style={styles.row}>
      {COMMON_GROUPS.map((categoryGroup) => (
        <Touchable
          key={categoryGroup}
          onPress={() =>
            navigation.navigate("RequestService", { categoryGroup })
          }
          style={styles.shortcut}
        >
          <CategoryIcon group={categoryGroup} />
          <AppText variant="caption">
            {t(`home.shortcuts.${categoryGroup}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}
