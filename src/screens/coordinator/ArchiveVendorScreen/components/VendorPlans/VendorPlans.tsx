import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import Section from "components/Section/Section"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Plan } from "services/api/plans"
import { joinDetails } from "utils/text"

export default function VendorPlans({ plans }: { plans: Plan[] }) {
  const { t } = useTranslation(["coordinator", "maintenance"])
  const navigation = useRootNavigation()

  return (
    <Section title={t("transfer.plans")}>
      {plans.map((plan) => (
        <ListRow
          key={plan.id}
          title={plan.categoryName}
          status={plan.active ? undefined : t("maintenance:plan.paused")}
          subtitle={joinDetails([
            plan.locationName,
            plan.equipmentLabel,
            t("maintenance:interval", { days: plan.everyDays }),
          ])}
          leading={<CategoryIcon categoryId={plan.categoryId} />}
          onPress={() => navigation.navigate("PlanDetail", { planId: plan.id })}
        />
      ))}
      {plans.length === 0 && (
        <AppText color="secondary">{t("transfer.noPlans")}</AppText>
      )}
    </Section>
  )
}
