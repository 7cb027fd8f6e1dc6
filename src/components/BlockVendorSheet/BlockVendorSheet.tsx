import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import ListRow from "components/ListRow/ListRow"
import QueryView from "components/QueryView/QueryView"
import Section from "components/Section/Section"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import { useAllPagesQuery } from "services/api/pagination"
import type { Plan } from "services/api/plans"
import { useApiWrite } from "services/api/useApiWrite"
import type { OrganisationVendor } from "services/api/vendorPreferences"
import { showToast } from "services/toast/toast"
import { joinDetails } from "utils/text"

type Props = SheetVisibilityProps & { vendor: OrganisationVendor }

export default function BlockVendorSheet({ vendor, ...sheetProps }: Props) {
  const { t } = useTranslation(["myVendors", "maintenance"])
  const plansQuery = useAllPagesQuery("/plans", {
    params: { query: { vendorId: vendor.id } },
  })
  const blockVendor = useApiWrite("POST /vendor-preferences", {
    showsErrorInline: true,
    onSuccess() {
      sheetProps.onClose()
      const message = t("block.done", { vendor: vendor.name })
      showToast({ message, tone: "success" })
    },
  })

  function renderPlans(plans: Plan[]) {
    if (plans.length === 0) {
      return <AppText color="secondary">{t("block.noPlans")}</AppText>
    }
    return (
      <Section title={t("block.plans", { count: plans.length })}>
        <AppText color="secondary">{t("block.plansMessage")}</AppText>
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            title={plan.categoryName}
            subtitle={joinDetails([
              plan.locationName,
              plan.equipmentLabel,
              t("maintenance:interval", { days: plan.everyDays }),
            ])}
            leading={<CategoryIcon categoryId={plan.categoryId} />}
            hasDivider={plan !== plans.at(-1)}
          />
        ))}
      </Section>
    )
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t("block.title", { vendor: vendor.name })}
      message={t("block.message")}
      confirmLabel={t("block.confirm")}
      onConfirm={() =>
        blockVendor.mutate({ vendorId: vendor.id, kind: "blocked" })
      }
      isLoading={blockVendor.isPending}
      error={blockVendor.error}
    >
      <QueryView isCompact query={plansQuery}>
        {renderPlans}
      </QueryView>
    </ConfirmSheet>
  )
}
