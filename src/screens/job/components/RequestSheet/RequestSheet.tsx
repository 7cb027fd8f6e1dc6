import AppText from "components/AppText/AppText"
import Avatar from "components/Avatar/Avatar"
import Card from "components/Card/Card"
import IconText from "components/IconText/IconText"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import ListRow from "components/ListRow/ListRow"
import PhotoThumbnails from "components/PhotoThumbnails/PhotoThumbnails"
import Section from "components/Section/Section"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { formatDateTime, formatWindow } from "utils/dateFormat"
import { joinDetails } from "utils/text"
import CallButton from "../CallButton/CallButton"
import LocationDetails from "../LocationDetails/LocationDetails"

const EQUIPMENT_FIELDS = ["label", "area", "make", "model", "serial"] as const

type Props = SheetVisibilityProps & { job: JobDetail }

export default function RequestSheet({ job, ...sheetProps }: Props) {
  const { t } = useTranslation(["job", "jobStatus"])
  const { location, equipment, author } = job

  return (
    <Sheet
      {...sheetProps}
      title={t("request.title")}
      subtitle={joinDetails([
        job.category.name,
        t(`jobStatus:urgency.${job.urgency}`),
      ])}
    >
      <AppText selectable>{job.description}</AppText>
      {job.photos.length > 0 && <PhotoThumbnails photos={job.photos} />}
      {author && (
        <ListRow
          isCompact
          leading={<Avatar name={author.name} tone="neutral" />}
          title={author.name}
          subtitle={joinDetails([
            t("request.author"),
            formatDateTime(job.createdAt, location.timezone),
          ])}
          action={<CallButton contact={author} />}
        />
      )}
      {job.urgency !== "emergency" && job.preferredWindows.length > 0 && (
        <Section title={t("request.preferredWindows")} gap="sm">
          {job.preferredWindows.map((window, index) => (
            <IconText
              key={index}
              icon={Clock}
              text={formatWindow(window, location.timezone)}
              variant="body"
              color="primary"
            />
          ))}
        </Section>
      )}
      <LocationDetails location={location} />
      {equipment && (
        <Section title={t("request.equipment")} gap="sm">
          <Card>
            {EQUIPMENT_FIELDS.filter((field) => equipment[field]).map(
              (field) => (
                <KeyValueRow
                  key={field}
                  label={t(`request.equipmentFields.${field}`)}
                  value={equipment[field]}
                />
              )
            )}
          </Card>
        </Section>
      )}
    </Sheet>
  )
}
