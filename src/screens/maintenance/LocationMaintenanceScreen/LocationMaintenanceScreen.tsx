import ActionFooter from "components/ActionFooter/ActionFooter"
import type { ButtonProps } from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import Header from "components/Header/Header"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import type { ScreenProps } from "navigation/types"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import PlanRow from "screens/maintenance/components/PlanRow/PlanRow"
import { useLocation } from "services/api/locations"
import { usePlans } from "services/api/plans"
import KitchenLinks from "./components/KitchenLinks/KitchenLinks"
import ReviewList from "./components/ReviewList/ReviewList"
import styles from "./styles"

const SEGMENTS = ["drafts", "current", "plans"] as const

export default function LocationMaintenanceScreen({
  navigation,
  route,
}: ScreenProps<"LocationMaintenance">) {
  const { t } = useTranslation("maintenance")
  const { locationId } = route.params
  const location = useLocation(locationId)
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const plans = usePlans(locationId)
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("drafts")

  if (!location.data)
    return <FormFallbackScreen title={t("title")} query={location} />

  const { name, orgId } = location.data
  const primaryButton: ButtonProps =
    segment === "plans"
      ? {
          label: t("planForm.new.title"),
          onPress: () => navigation.navigate("NewPlan", { locationId }),
        }
      : {
          label: t("review.write"),
          variant: segment === "drafts" ? "secondary" : "primary",
          onPress: () =>
            navigation.navigate("NewRecommendation", { locationId, orgId }),
        }

  return (
    <Screen
      header={
        <Header title={t("title")} subtitle={coordinatorCaption ?? name} />
      }
      footer={<ActionFooter isOnlineOnly primary={primaryButton} />}
      isScrollable={false}
    >
      <View style={styles.segments}>
        <SegmentedControl
          segments={SEGMENTS.map((value) => ({
            value,
            label: t(`segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === "plans" ? (
        <PagedList
          query={plans}
          items={plans.data}
          keyExtractor={(plan) => plan.id}
          renderItem={({ item }) => <PlanRow plan={item} />}
          header={<KitchenLinks locationId={locationId} />}
          empty={
            <EmptyState
              isCompact
              illustration="calendar"
              title={t("plan.emptyTitle")}
              message={t("review.noPlansMessage")}
            />
          }
        />
      ) : (
        <ReviewList key={segment} locationId={locationId} segment={segment} />
      )}
    </Screen>
  )
}
