import { View } from "react-native"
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
import { colors } from "styles/theme"

const CANVAS_WIDTH = 240
const CANVAS_HEIGHT = 156
/** In points, at any size of the drawing. */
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

type Props = { name: IllustrationName; width?: number }

export default function Illustration({ name, width = CANVAS_WIDTH }: Props) {
  const Drawing = DRAWINGS[name]
  return (
    <View aria-hidden>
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
    </View>
  )
}
