import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import {
  type Recommendation,
  useReviewRecommendation,
} from "services/api/recommendations"

type Props = SheetVisibilityProps & { recommendation: Recommendation }

export default function DiscardSheet({ recommendation, ...sheetProps }: Props) {
  const { t } = useTranslation("maintenance")
  const discard = useReviewRecommendation(recommendation.id, {
    showsErrorInline: true,
  })
  const action = recommendation.status === "draft" ? "discard" : "withdraw"

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t(`review.${action}.title`)}
      message={t(`review.${action}.message`, { title: recommendation.title })}
      confirmLabel={t(`review.${action}.label`)}
      onConfirm={() =>
        discard.mutate(
          { decision: "discard" },
          { onSuccess: sheetProps.onClose }
        )
      }
      isLoading={discard.isPending}
      error={discard.error}
    />
  )
}
