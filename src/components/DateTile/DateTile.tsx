import AppText from "components/AppText/AppText"
import Tile from "components/Tile/Tile"
import { formatDate } from "utils/dateFormat"
import styles from "./styles"

type Props = {
  /** A date-only value, `YYYY-MM-DD`. */
  date: string
  heading?: "weekday" | "month"
}

export default function DateTile({ date, heading = "weekday" }: Props) {
  return (
    <Tile>
      <AppText
        variant="footnoteStrong"
        color="secondary"
        allowFontScaling={false}
        style={styles.heading}
      >
        {formatDate(date, heading)}
      </AppText>
      <AppText variant="section" allowFontScaling={false} style={styles.day}>
        {formatDate(date, "day")}
      </AppText>
    </Tile>
  )
}
