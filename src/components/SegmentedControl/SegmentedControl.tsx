import AppText from "components/AppText/AppText"
import Badge from "components/Badge/Badge"
import Touchable from "components/Touchable/Touchable"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { fontScaleLimits } from "styles/theme"
import styles from "./styles"

type Segment<Value extends string> = {
  value: Value
  label: string
  badgeCount?: number
}

type Props<Value extends string> = {
  segments: readonly Segment<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Segment widths follow their labels, which shrink so that every segment stays in view. */
export default function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: Props<Value>) {
  const { t } = useTranslation("common")

  return (
    <View>
      <View style={styles.track} />
      <View role="tablist" style={styles.segments}>
        {segments.map(({ value: segmentValue, label, badgeCount = 0 }) => {
          const isSelected = segmentValue === value
          return (
            <Touchable
              key={segmentValue}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                badgeCount > 0
                  ? t("labelWithBadge", { label, count: badgeCount })
                  : label
              }
              onPress={() => onChange(segmentValue)}
              style={styles.touchTarget}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <AppText
                  variant="captionStrong"
                  color={isSelected ? "inverse" : "primary"}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={fontScaleLimits.compact}
                >
                  {label}
                </AppText>
                <Badge count={badgeCount} />
              </View>
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}
