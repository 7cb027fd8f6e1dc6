import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import { useTranslation } from "react-i18next"
import { useRegions } from "services/api/auth"
import SignUpSteps from "./components/SignUpSteps/SignUpSteps"

export default function SignUpScreen() {
  const { t } = useTranslation("auth")
  const regions = useRegions()
  if (!regions.data) {
    return <FormFallbackScreen title={t("signUp.title")} query={regions} />
  }
  return <SignUpSteps regions={regions.data} />
}
