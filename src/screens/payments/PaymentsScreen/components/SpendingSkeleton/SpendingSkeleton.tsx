import Column from "components/Column/Column"
import Row from "components/Row/Row"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"

const BAR_HEIGHTS = [72, 96, 50, 68, 44, 58]
const NAME_WIDTHS = [120, 150, 135, 90]

type Props = { hasChart: boolean }

export default function SpendingSkeleton({ hasChart }: Props) {
  return (
    <Column gap="xl">
      {hasChart && (
        <Column gap="md">
          <SkeletonBlock width={170} height={34} />
          <SkeletonBlock width={210} />
          <Row align="flex-end" justify="space-between">
            {BAR_HEIGHTS.map((height) => (
              <SkeletonBlock key={height} width="13%" height={height} />
            ))}
          </Row>
        </Column>
      )}
      {NAME_WIDTHS.map((width) => (
        <Column key={width} gap="sm">
          <SkeletonBlock width={width} />
          <SkeletonBlock height={6} />
        </Column>
      ))}
    </Column>
  )
}
