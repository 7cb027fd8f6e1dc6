import Column from "components/Column/Column"
import SkeletonBlock from "components/SkeletonBlock/SkeletonBlock"
import { typography } from "styles/theme"

export default function TotalSkeleton() {
  return (
    <Column gap="sm">
      <SkeletonBlock width="50%" height={typography.amount.lineHeight} />
      <SkeletonBlock width="25%" />
      <SkeletonBlock />
    </Column>
  )
}
