import TeamManager from "components/TeamManager/TeamManager"
import { useTranslation } from "react-i18next"

export default function CoordinatorsScreen() {
  const { t } = useTranslation("coordinator")
  return (
    <TeamManager
      title={t("coordinators.title")}
      filters={{ role: "coordinator" }}
    />
  )
}
