import DraftQueueScreen from "./DraftQueueScreen/DraftQueueScreen"
import EditPlanScreen from "./EditPlanScreen/EditPlanScreen"
import EditRecommendationScreen from "./EditRecommendationScreen/EditRecommendationScreen"
import ExternalServiceScreen from "./ExternalServiceScreen/ExternalServiceScreen"
import InspectionItemScreen from "./InspectionItemScreen/InspectionItemScreen"
import InspectionRecordScreen from "./InspectionRecordScreen/InspectionRecordScreen"
import KitchenProfileScreen from "./KitchenProfileScreen/KitchenProfileScreen"
import LocationMaintenanceScreen from "./LocationMaintenanceScreen/LocationMaintenanceScreen"
import MaintenanceRulesScreen from "./MaintenanceRulesScreen/MaintenanceRulesScreen"
import NewPlanScreen from "./NewPlanScreen/NewPlanScreen"
import NewRecommendationScreen from "./NewRecommendationScreen/NewRecommendationScreen"
import PlanDetailScreen from "./PlanDetailScreen/PlanDetailScreen"
import PlanRequestsScreen from "./PlanRequestsScreen/PlanRequestsScreen"
import RequestPlanScreen from "./RequestPlanScreen/RequestPlanScreen"
import SnoozedRecommendationsScreen from "./SnoozedRecommendationsScreen/SnoozedRecommendationsScreen"

export type MaintenanceParamList = {
  DraftQueue: undefined
  EditPlan: { planId: string }
  EditRecommendation: { recommendationId: string }
  ExternalService: { locationId: string; categoryId?: string }
  InspectionItem: { locationId: string; categoryId: string }
  InspectionRecord: { locationId: string }
  KitchenProfile: { locationId: string }
  LocationMaintenance: { locationId: string }
  MaintenanceRules: undefined
  NewPlan: {
    locationId: string
    categoryId?: string
    everyDays?: number
    nextVisitDue?: string
  }
  NewRecommendation: { locationId: string; orgId: string }
  PlanDetail: { planId: string }
  PlanRequests: undefined
  RequestPlan: undefined
  SnoozedRecommendations: undefined
}

export const maintenanceScreens = {
  DraftQueue: DraftQueueScreen,
  EditPlan: EditPlanScreen,
  EditRecommendation: EditRecommendationScreen,
  ExternalService: ExternalServiceScreen,
  InspectionItem: InspectionItemScreen,
  InspectionRecord: InspectionRecordScreen,
  KitchenProfile: KitchenProfileScreen,
  LocationMaintenance: LocationMaintenanceScreen,
  MaintenanceRules: MaintenanceRulesScreen,
  NewPlan: NewPlanScreen,
  NewRecommendation: NewRecommendationScreen,
  PlanDetail: PlanDetailScreen,
  PlanRequests: PlanRequestsScreen,
  RequestPlan: RequestPlanScreen,
  SnoozedRecommendations: SnoozedRecommendationsScreen,
}
