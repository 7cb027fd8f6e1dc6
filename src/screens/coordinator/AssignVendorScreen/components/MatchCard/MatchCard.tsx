import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import RadioCard from "components/RadioCard/RadioCard"
import { useExternalLinks } from "hooks/useExternalLinks"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { JobDetail } from "services/api/jobs"
import type { VendorMatch } from "services/api/matches"
import { describeInsurance } from "utils/vendorAvailability"
import {
  describeAcceptance,
  describeAdvantages,
  describeDrawbacks,
  describePriceAndRating,
} from "../../matchText"
import styles from "./styles"

type Props = {
  job: JobDetail
  match: VendorMatch
  isSelected: boolean
  onPress: () => void
}

export default function MatchCard({ job, match, isSelected, onPress }: Props) {
  const { t } = useTranslation("coordinator")
  const { callPhone } = useExternalLinks()
  const advantages = describeAdvantages(match)
  const insurance = describeInsurance(match, job.location.timezone)
  const facts = [describePriceAndRating(match), describeAcceptance(match)]
  if (insurance && !insurance.isWarning) facts.push(insurance.text)

  return (
    <View style={styles.container}>
      <RadioCard
        title={match.name}
        subtitle={facts.join("\n")}
        note={describeDrawbacks(match, job)}
        trailing={<View style={styles.callButtonSpacer} />}
        isSelected={isSelected}
        isDisabled={match.isBlocked}
        onPress={onPress}
      >
        {advantages ? (
          <AppText variant="captionStrong" color="success">
            {advantages}
          </AppText>
        ) : null}
      </RadioCard>
      {/* A screen reader cannot reach a button that is nested in the radio. */}
      {match.phone && !match.isBlocked ? (
        <IconButton
          icon={Phone}
          label={t("vendor.call", { vendor: match.name })}
          onPress={() => callPhone(match.phone)}
          style={styles.callButton}
        />
      ) : null}
    </View>
  )
}
