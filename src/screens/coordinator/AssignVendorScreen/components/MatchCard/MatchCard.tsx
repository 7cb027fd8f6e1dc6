import AppText from "components/AppText/AppText"
import RadioCard from "components/RadioCard/RadioCard"
import { useTranslation } from "react-i18next"
import type { VendorMatch } from "services/api/matches"
import {
  describeAcceptance,
  describeDrawbacks,
  describePriceAndRating,
} from "../../matchText"

type Props = { match: VendorMatch; isSelected: boolean; onPress: () => void }

export default function MatchCard({ match, isSelected, onPress }: Props) {
  const { t } = useTranslation("coordinator")
  return (
    <RadioCard
      title={match.name}
      subtitle={`${describePriceAndRating(match)}\n${describeAcceptance(match)}`}
      note={describeDrawbacks(match)}
      isSelected={isSelected}
      onPress={onPress}
    >
      {match.isCallbackVendor && (
        <AppText variant="captionStrong" color="success">
          {t("match.didLastRepair")}
        </AppText>
      )}
    </RadioCard>
  )
}
