import AppText from "components/AppText/AppText"
import Avatar from "components/Avatar/Avatar"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Member } from "services/api/team"
import { getPersonColors } from "styles/getPersonColors"
import { fontScaleLimits } from "styles/theme"
import { formatWindow } from "utils/dateFormat"
import { getFirstName, joinDetails } from "utils/text"
import { isMultiDay } from "utils/timeWindows"
import type { Lane } from "../../buildLanes"
import styles from "./styles"

const WARNING_ICON_SIZE = 12

type Props = {
  technician: Member
  lane: Lane
  isSelected: boolean
  onPress: () => void
}

function toPercentage(fraction: number): `${number}%` {
  return `${fraction * 100}%`
}

/** One technician's day. A visit that blocks no other is outlined instead of filled. */
export default function TechnicianLane({
  technician: { id, name },
  lane: { blocks, rowCount, isDoubleBooked },
  isSelected,
  onPress,
}: Props) {
  const { t } = useTranslation("schedule")
  const { foreground, background } = getPersonColors(id)

  return (
    <Touchable
      aria-label={joinDetails([
        name,
        blocks.length === 0 && t("lanes.noVisits"),
        isDoubleBooked && t("lanes.overlap"),
        ...blocks.map(({ visit }) =>
          formatWindow(visit.period, visit.timezone)
        ),
      ])}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.lane, isSelected && { backgroundColor: background }]}
    >
      <Row style={styles.person}>
        <Avatar size="small" name={name} userId={id} />
        {isDoubleBooked && (
          <View style={styles.warning}>
            <Icon
              icon={TriangleAlert}
              size={WARNING_ICON_SIZE}
              color="inverse"
            />
          </View>
        )}
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {getFirstName(name)}
        </AppText>
      </Row>
      <View style={styles.track}>
        {blocks.map(({ visit, offset, width, rowIndex }) => (
          <View
            key={visit.id}
            style={[
              styles.blockFrame,
              {
                left: toPercentage(offset),
                width: toPercentage(width),
                top: toPercentage(rowIndex / rowCount),
                height: toPercentage(1 / rowCount),
              },
            ]}
          >
            <View
              style={[
                styles.block,
                {
                  borderColor: foreground,
                  backgroundColor:
                    visit.finishedAt || isMultiDay(visit)
                      ? background
                      : foreground,
                },
              ]}
            />
          </View>
        ))}
      </View>
    </Touchable>
  )
}
