import { useEffect } from "react"
import { useWindowDimensions } from "react-native"
import Animated, { useSharedValue, withSpring } from "react-native-reanimated"
import Svg, { Circle, G } from "react-native-svg"
import {
  CalendarDrawing,
  CardDrawing,
  InboxDrawing,
  PaidDrawing,
  ReceiptDrawing,
} from "assets/illustrations/documentDrawings"
import {
  KitchenDrawing,
  MaintenanceDrawing,
  TeamDrawing,
  WelcomeDrawing,
} from "assets/illustrations/kitchenDrawings"
import {
  ChatDrawing,
  FailedDrawing,
  OfflineDrawing,
  SearchDrawing,
  SentDrawing,
} from "assets/illustrations/statusDrawings"
import { colors, fontScaleLimits } from "styles/theme"

const CANVAS_WIDTH = 240
const CANVAS_HEIGHT = 156
const WIDTH_PER_WINDOW_HEIGHT = 0.3
/** In points, independent of the illustration's `width`. */
const LINE_WIDTH = 1.8

const DRAWINGS = {
  calendar: CalendarDrawing,
  card: CardDrawing,
  chat: ChatDrawing,
  failed: FailedDrawing,
  inbox: InboxDrawing,
  kitchen: KitchenDrawing,
  maintenance: MaintenanceDrawing,
  offline: OfflineDrawing,
  paid: PaidDrawing,
  receipt: ReceiptDrawing,
  search: SearchDrawing,
  sent: SentDrawing,
  team: TeamDrawing,
  welcome: WelcomeDrawing,
}

export type IllustrationName = keyof typeof DRAWINGS

type Props = {
  name: IllustrationName
  /** Defaults to a width that leaves room for the text under the drawing. */
  width?: number
  /** The drawing springs from this scale to 1, unless Reduce Motion is on. */
  initialScale?: number
}

export default function Illustration({
  name,
  width: fixedWidth,
  initialScale = 0.88,
}: Props) {
  const { height: windowHeight, fontScale } = useWindowDimensions()
  const scale = useSharedValue(initialScale)
  const Drawing = DRAWINGS[name]
  const width =
    fixedWidth ??
    Math.min(
      CANVAS_WIDTH,
      (windowHeight * WIDTH_PER_WINDOW_HEIGHT) /
        Math.min(fontScale, fontScaleLimits.moderate)
    )

  useEffect(() => {
    scale.value = withSpring(1, { duration: 500, dampingRatio: 0.55 })
  }, [scale])
  return (
    <Animated.View aria-hidden style={{ transform: [{ scale }] }}>
      <Svg
        width={width}
        height={(width * CANVAS_HEIGHT) / CANVAS_WIDTH}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        <Circle cx={122} cy={78} r={70} fill={colors.accentTint} />
        <G
          fill={colors.surface}
          stroke={colors.textPrimary}
          strokeWidth={(LINE_WIDTH * CANVAS_WIDTH) / width}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing />
        </G>
      </Svg>
    </Animated.View>
  )
}
