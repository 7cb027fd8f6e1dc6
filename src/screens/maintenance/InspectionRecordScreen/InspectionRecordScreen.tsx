import ActionFooter from "components/ActionFooter/ActionFooter"
import AppText from "components/AppText/AppText"
import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { usePermission } from "hooks/usePermission"
import Share from "lucide-react-native/icons/share"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { INSPECTION_TONES } from "screens/maintenance/inspectionFormat"
import {
  type InspectionItem,
  useShareInspectionRecord,
} from "services/api/inspections"
import { useApiQuery } from "services/api/useApiQuery"
import { formatDate } from "utils/dateFormat"
import InspectionScore from "./components/InspectionScore/InspectionScore"

function sortRequiredFirst(items: readonly InspectionItem[]): InspectionItem[] {
  return [
    ...items.filter((item) => item.status !== "not_applicable"),
    ...items.filter((item) => item.status === "not_applicable"),
  ]
}

export default function InspectionRecordScreen({
  navigation,
  route,
}: ScreenProps<"InspectionRecord">) {
  const { t } = useTranslation("maintenance")
  const { locationId } = route.params
  const canManage = usePermission("manage_maintenance")
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const record = useApiQuery("/locations/{locationId}/inspection-record", {
    params: { path: { locationId } },
  })
  const shareRecord = useShareInspectionRecord()
  const summary = record.data?.summary

  const recordButton = {
    label: t("externalService.add"),
    onPress: () => navigation.navigate("ExternalService", { locationId }),
  }
  const profileButton = {
    label: t("profile.start"),
    onPress: () => navigation.navigate("KitchenProfile", { locationId }),
  }

  function renderItem({
    categoryId,
    categoryName,
    status,
    lastDoneOn,
    nextDueOn,
  }: InspectionItem) {
    const dates =
      lastDoneOn && nextDueOn
        ? t("inspection.dates", {
            lastDate: formatDate(lastDoneOn),
            dueDate: formatDate(nextDueOn),
          })
        : undefined
    return (
      <ListRow
        key={categoryId}
        title={categoryName}
        status={t(`inspection.statuses.${status}`)}
        statusColor={INSPECTION_TONES[status]}
        subtitle={dates}
        leading={
          <CategoryIcon
            categoryId={categoryId}
            tone={INSPECTION_TONES[status]}
          />
        }
        onPress={() =>
          navigation.navigate("InspectionItem", { locationId, categoryId })
        }
      />
    )
  }

  return (
    <Screen
      header={
        <Header
          title={t("inspection.title")}
          subtitle={coordinatorCaption ?? summary?.locationName}
        />
      }
      onRefresh={record.refetch}
      footer={
        summary && (
          <ActionFooter
            isOnlineOnly
            secondary={canManage ? recordButton : undefined}
            primary={{
              label: t("inspection.share"),
              icon: Share,
              isLoading: shareRecord.isPending,
              onPress: () => shareRecord.mutate(summary),
            }}
          />
        )
      }
    >
      <QueryView
        query={record}
        skeleton={
          <>
            <SkeletonCards count={1} height={104} />
            <SkeletonRows count={5} />
          </>
        }
      >
        {(data) => (
          <>
            <InspectionScore summary={data.summary} />
            {!data.summary.hasProfile && (
              <Notice
                message={t("inspection.noProfile")}
                action={canManage ? profileButton : undefined}
              />
            )}
            <View>{sortRequiredFirst(data.items).map(renderItem)}</View>
            <AppText variant="caption" color="secondary">
              {t("inspection.disclaimer")}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
