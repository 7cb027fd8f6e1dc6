import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useRegions } from "services/api/auth"
import SignUpSteps from "./components/SignUpSteps/SignUpSteps"

export default function SignUpScreen() {
  const { t } = useTranslation("auth")
  const query = useRegions()
  // A change of language starts a new query, which must not unmount the form.
  const [regions, setRegions] = useState(query.data)
  if (query.data && query.data !== regions) setRegions(query.data)

  if (!regions) {
    return <FormFallbackScreen title={t("signUp.title")} query={query} />
  }
  return <SignUpSteps regions={regions} />
}
