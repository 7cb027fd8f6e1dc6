import SkeletonCards from "components/SkeletonCards/SkeletonCards"

export default function RecommendationSkeleton() {
  return <SkeletonCards count={2} height={204} />
}
