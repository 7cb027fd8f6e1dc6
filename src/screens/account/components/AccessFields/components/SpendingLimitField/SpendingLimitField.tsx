import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import Section from "components/Section/Section"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useTeam } from "services/api/team"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { AccessValues } from "../../accessForm"

type Props = { memberId?: string }

export default function SpendingLimitField({ memberId }: Props) {
  const { t } = useTranslation("account")
  const { currency } = useCurrentUser()
  const { control } = useFormContext<AccessValues>()
  const limitText = useWatch({ control, name: "spendingLimit" })
  const members = useTeam().data?.members ?? []

  function getHint(): string {
    if (!limitText.trim()) return t("access.noLimitHint")
    const [owner, secondOwner] = members.filter(
      ({ id, accessLevel }) => accessLevel === "owner" && id !== memberId
    )
    return owner && !secondOwner
      ? t("access.limitHintNamed", { name: owner.name })
      : t("access.limitHint")
  }

  return (
    <Section gap="sm" title={t("access.limitTitle")}>
      <FormDecimalField
        control={control}
        name="spendingLimit"
        currency={currency ?? undefined}
        label={t("access.amount")}
        hint={getHint()}
      />
    </Section>
  )
}
