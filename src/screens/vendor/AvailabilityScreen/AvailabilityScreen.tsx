import Header from "components/Header/Header"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { useTranslation } from "react-i18next"
import { describeInsurance } from "utils/vendorAvailability"
import EmergencyToggle from "../components/EmergencyToggle/EmergencyToggle"
import { useOwnVendor } from "../hooks/useOwnVendor"
import AbsenceField from "./components/AbsenceField/AbsenceField"

export default function AvailabilityScreen() {
  const { t } = useTranslation("vendor")
  const query = useOwnVendor()
  const insurance = query.data && describeInsurance(query.data)

  return (
    <Screen
      header={<Header title={t("availability.title")} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonCards count={2} />}>
        {(vendor) => (
          <>
            <ListRow
              title={t("availability.emergencies")}
              subtitle={t("availability.emergenciesHint")}
              action={<EmergencyToggle vendor={vendor} />}
            />
            <AbsenceField vendor={vendor} />
            {insurance?.isWarning && (
              <Notice
                tone="warning"
                icon={ShieldAlert}
                title={insurance.text}
                message={t("insurance.renewal")}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
