import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import Icon from "components/Icon/Icon"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import Thumbnail from "components/Thumbnail/Thumbnail"
import Touchable from "components/Touchable/Touchable"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { getFirstName } from "utils/text"
import styles from "./styles"

const THUMBNAIL_SIZE = 54

type Props = { job: JobDetail; quote: Schemas["Quote"] }

/** The office may write the repair quote for the technician who made the visit. */
function getFinderName({ job, quote }: Props): string {
  const diagnosisVisit = job.appointments
    .filter(({ startedAt }) => startedAt)
    .at(-1)
  const technicianName = quote.isRepairQuote && diagnosisVisit?.technicianName
  return getFirstName(technicianName || quote.authorName)
}

/** Previews the diagnosis and photos of `quote`, and expands to all of them. */
export default function QuoteFindings({ job, quote }: Props) {
  const { t } = useTranslation("quotes")
  const [isExpanded, setIsExpanded] = useState(false)
  const { diagnosis, photos } = quote
  const [firstPhoto] = photos
  if (!diagnosis && !firstPhoto) return null

  const name = getFinderName({ job, quote })
  return (
    <View style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Column isFlexible>
          <View style={styles.title}>
            <AppText variant="label" style={styles.titleText}>
              {name
                ? t("findings.title", { name })
                : t("findings.unnamedTitle")}
            </AppText>
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={16}
              color="secondary"
            />
          </View>
          <AppText
            variant="bodySmall"
            numberOfLines={isExpanded ? undefined : 2}
          >
            {diagnosis || t("findings.photoCount", { count: photos.length })}
          </AppText>
        </Column>
        {firstPhoto && !isExpanded && (
          <View aria-hidden>
            <Thumbnail uri={firstPhoto.thumbnailUrl} size={THUMBNAIL_SIZE}>
              {photos.length > 1 && (
                <AppText
                  variant="captionStrong"
                  color="inverse"
                  style={styles.photoCount}
                >
                  {`+${photos.length - 1}`}
                </AppText>
              )}
            </Thumbnail>
          </View>
        )}
      </Touchable>
      {firstPhoto && isExpanded && (
        <View style={styles.photos}>
          <PhotoThumbnails photos={photos} />
        </View>
      )}
    </View>
  )
}
