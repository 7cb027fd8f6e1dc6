import { View } from "react-native"
import AppText from "components/AppText/AppText"
import { getPersonColors } from "styles/getPersonColors"
import { sizes, type Tone, tones } from "styles/theme"
import styles from "./styles"

const SIZES = {
  small: { length: 32, textVariant: "footnoteStrong" },
  medium: { length: sizes.iconTile, textVariant: "rowTitle" },
  large: { length: 64, textVariant: "question" },
} as const

type Props = {
  name: string
  /** Makes the avatar round, in this user's own color instead of `tone`. */
  userId?: string | null
  tone?: Tone
  size?: keyof typeof SIZES
}

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? []
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join("")
    .toUpperCase()
}

export default function Avatar({
  name,
  userId,
  tone = "neutral",
  size = "medium",
}: Props) {
  const { length, textVariant } = SIZES[size]
  const { foreground, background } = userId
    ? getPersonColors(userId)
    : tones[tone]

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        Boolean(userId) && styles.person,
        { width: length, height: length, backgroundColor: background },
      ]}
    >
      <AppText
        variant={textVariant}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  )
}
