import Column from "components/Column/Column"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"

type Props = { count?: number; height?: number }

/** Placeholders in the shape of cards, or of fields with `sizes.field`. */
export default function SkeletonCards({ count = 3, height = 140 }: Props) {
  return (
    <Column gap="md">
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Column>
  )
}
