import AppText from "components/AppText/AppText"
import Avatar from "components/Avatar/Avatar"
import Card from "components/Card/Card"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import { useGroupNames } from "hooks/useGroupNames"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { VendorSuggestion } from "services/api/vendorPreferences"

export default function SuggestionFacts({
  suggestion,
}: {
  suggestion: VendorSuggestion
}) {
  const { t } = useTranslation("myVendors")
  const { navigate } = useRootNavigation()
  const { formatGroups } = useGroupNames()
  const { orgId, organisationName, authorName, vendorId } = suggestion
  const facts = [
    {
      label: t("profile.groups"),
      value: formatGroups(suggestion.categoryGroups),
    },
    { label: t("review.postcodes"), value: suggestion.postcodes.join(", ") },
    { label: t("review.phone"), value: suggestion.phone },
    { label: t("review.email"), value: suggestion.email },
  ].filter(({ value }) => value)

  return (
    <>
      {vendorId && (
        <Notice
          tone="success"
          message={t("review.linked", { restaurant: organisationName })}
          action={{
            label: t("review.openVendor"),
            onPress: () => navigate("VendorDetail", { vendorId }),
          }}
        />
      )}
      {suggestion.status === "declined" && (
        <Notice
          tone="neutral"
          title={t("review.declined")}
          message={suggestion.declineReason}
        />
      )}
      <Card>
        {facts.map((fact) => (
          <KeyValueRow key={fact.label} {...fact} />
        ))}
      </Card>
      <Card>
        <ListRow
          isCompact
          title={organisationName}
          subtitle={
            authorName
              ? t("review.suggestedBy", { name: authorName })
              : undefined
          }
          leading={<Avatar name={organisationName} />}
          onPress={() => navigate("OrganisationDetail", { orgId })}
        />
        {suggestion.note ? <AppText>{suggestion.note}</AppText> : null}
      </Card>
    </>
  )
}
