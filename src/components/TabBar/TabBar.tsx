import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Badge from "components/Badge/Badge"
import Touchable from "components/Touchable/Touchable"
import { colors, fontScaleLimits, sizes, spacing } from "styles/theme"
import styles from "./styles"

type TabRoute = BottomTabBarProps["state"]["routes"][number]

export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { t } = useTranslation("common")

  function handlePress(route: TabRoute, isFocused: boolean) {
    const event = navigation.emit({
      type: "tabPress",
      target: route.key,
      canPreventDefault: true,
    })
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params)
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(spacing.sm, insets.bottom) },
      ]}
    >
      {state.routes.map((route, index) => {
        const { tabBarLabel, tabBarIcon, tabBarBadge } =
          descriptors[route.key]?.options ?? {}
        const isFocused = index === state.index
        const label = typeof tabBarLabel === "string" ? tabBarLabel : route.name
        const count = Number(tabBarBadge ?? 0)

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            aria-label={
              count > 0 ? t("labelWithBadge", { label, count }) : label
            }
            onPress={() => handlePress(route, isFocused)}
            style={styles.tab}
          >
            <View aria-hidden style={styles.icon}>
              {tabBarIcon?.({
                focused: isFocused,
                color: isFocused ? colors.accent : colors.textSecondary,
                size: sizes.iconLarge,
              })}
              <Badge count={count} style={styles.badge} />
            </View>
            <AppText
              variant="footnote"
              color={isFocused ? "primary" : "secondary"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={fontScaleLimits.compact}
              style={isFocused && styles.focusedLabel}
            >
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}
