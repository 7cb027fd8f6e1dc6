import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import { useTranslation } from "react-i18next"
import { useLocations } from "services/api/locations"
import PlanRequestForm from "./components/PlanRequestForm/PlanRequestForm"

export default function RequestPlanScreen() {
  const { t } = useTranslation("planRequests")
  const locations = useLocations()

  if (!locations.data) {
    return <FormFallbackScreen title={t("form.title")} query={locations} />
  }
  return <PlanRequestForm locations={locations.data} />
}
