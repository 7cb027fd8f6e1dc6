import Avatar from "components/Avatar/Avatar"
import PickerSheet from "components/PickerSheet/PickerSheet"
import { useSearchText } from "hooks/useSearchText"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useOrganisationSummaries } from "services/api/organisationSummaries"

type Props = { isOpen: boolean; onClose: () => void }

/** Selects an organisation, then opens the request form on its behalf. */
export default function PhoneRequestSheet({ isOpen, onClose }: Props) {
  const { t } = useTranslation("coordinator")
  const navigation = useRootNavigation()
  const { search, setText } = useSearchText()
  const organisations = useOrganisationSummaries(search, { enabled: isOpen })
  const [orgId, setOrgId] = useState<string>()

  function handleDismissed() {
    if (orgId) navigation.navigate("RequestService", { orgId })
    setOrgId(undefined)
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t("queue.pickOrganisation")}
      query={organisations}
      options={(organisations.data ?? []).map(
        ({ id, name, locationCount }) => ({
          value: id,
          label: name,
          subtitle: t("organisations.locationCount", { count: locationCount }),
          leading: <Avatar name={name} />,
        })
      )}
      value={orgId}
      onSelect={setOrgId}
      onSearch={setText}
    />
  )
}
