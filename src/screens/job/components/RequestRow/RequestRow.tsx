import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import Column from "components/Column/Column"
import Icon from "components/Icon/Icon"
import ReloadingImage from "components/ReloadingImage/ReloadingImage"
import Touchable from "components/Touchable/Touchable"
import { useDisclosure } from "hooks/useDisclosure"
import type { JobDetail } from "services/api/jobs"
import { formatDateTime } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import RequestSheet from "../RequestSheet/RequestSheet"
import styles from "./styles"

type Props = { job: JobDetail }

export default function RequestRow({ job }: Props) {
  const { t } = useTranslation("job")
  const sheet = useDisclosure()
  const [firstPhoto] = job.photos

  return (
    <>
      <Touchable
        accessibilityHint={t("request.openHint")}
        onPress={sheet.open}
        style={styles.row}
      >
        {firstPhoto ? (
          <ReloadingImage
            aria-hidden
            uri={firstPhoto.thumbnailUrl}
            style={styles.thumbnail}
          />
        ) : (
          <CategoryIcon categoryId={job.categoryId} />
        )}
        <Column isFlexible>
          <AppText
            variant="bodyStrong"
            numberOfLines={job.quotes.length === 0 ? 3 : 1}
          >
            {job.description}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails([
              firstPhoto
                ? t("request.photoCount", { count: job.photos.length })
                : t("request.title"),
              formatDateTime(job.createdAt, job.location.timezone),
            ])}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} size={18} color="secondary" />
      </Touchable>
      <RequestSheet job={job} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  )
}
