import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Divider from "components/Divider/Divider"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import Notice from "components/Notice/Notice"
import Section from "components/Section/Section"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import { formatTimeZone } from "utils/dateFormat"
import { formatTaxSettings } from "utils/numberFormat"

type Props = { location: Location }

export default function LocationSummary({ location }: Props) {
  const { t } = useTranslation(["account", "common"])
  const navigation = useRootNavigation()

  return (
    <Section
      title={t("location.details")}
      gap="sm"
      action={{
        label: t("common:actions.edit"),
        onPress: () =>
          navigation.navigate("LocationForm", { locationId: location.id }),
      }}
    >
      {location.isArchived && (
        <Notice
          tone="warning"
          title={t("location.archivedTitle")}
          message={t("location.archivedMessage")}
        />
      )}
      <Card>
        <KeyValueRow
          label={t("location.address")}
          value={`${location.street}\n${location.city} ${location.postcode}`}
        />
        {location.phone ? (
          <KeyValueRow label={t("location.phone")} value={location.phone} />
        ) : null}
        <KeyValueRow
          label={t("location.timeZone")}
          value={formatTimeZone(location.timezone)}
        />
        <KeyValueRow
          label={t("location.taxRate")}
          value={
            location.isTaxRateSet
              ? formatTaxSettings(location)
              : t("location.taxRateUnset")
          }
        />
        {location.accessNotes ? (
          <>
            <Divider />
            <AppText color="secondary">{t("location.accessNotes")}</AppText>
            <AppText>{location.accessNotes}</AppText>
          </>
        ) : null}
      </Card>
    </Section>
  )
}
