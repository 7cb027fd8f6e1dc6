import { zodResolver } from "@hookform/resolvers/zod"
import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import FormScreen from "components/FormScreen/FormScreen"
import IconButton from "components/IconButton/IconButton"
import { useConfirmation } from "hooks/useConfirmation"
import { type Edit, useEdit } from "hooks/useEdit"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useRef } from "react"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Location } from "services/api/locations"
import type { Member } from "services/api/team"
import { useCustomWrite } from "services/api/useApiWrite"
import { useCurrentUser } from "services/session/useCurrentUser"
import { getPosition } from "utils/positions"
import AccessFields from "../../../components/AccessFields/AccessFields"
import {
  type Access,
  accessSchema,
  type AccessValues,
  getAccessValues,
  getRoleAndLevel,
  type RestaurantPosition,
} from "../../../components/AccessFields/accessForm"

type Props = { member: Member; locations: Location[]; onOpenMenu: () => void }

export default function MemberForm({ member, locations, onOpenMenu }: Props) {
  const { t } = useTranslation(["account", "common"])
  const isCurrentUser = useCurrentUser().id === member.id
  const pendingSaveRef = useRef<() => void>(null)
  const demotion = useConfirmation(() => pendingSaveRef.current?.())
  const access: Access = {
    position: getPosition(member) as RestaurantPosition,
    locationIds: member.locationIds,
    spendingLimit: member.spendingLimit,
  }
  const updateMember = useCustomWrite("PATCH /members/{memberId}", {
    write(send, edit: Edit<Access, Access>) {
      const { position, expectedValues, ...changes } = edit
      const { position: seenPosition = access.position, ...seenValues } =
        expectedValues
      return send({
        params: { path: { memberId: member.id } },
        body: {
          ...changes,
          ...(position && getRoleAndLevel(position)),
          expectedValues: { ...seenValues, ...getRoleAndLevel(seenPosition) },
        },
      })
    },
  })
  const form = useForm<AccessValues, unknown, Access>({
    resolver: zodResolver(accessSchema),
    defaultValues: getAccessValues(access),
  })
  const saveEdit = useEdit({
    form,
    record: access,
    getValues: getAccessValues,
    getValueLabels: ({ position }) => ({
      position: t(`positions.${position}`),
    }),
    mutation: updateMember,
  })

  const handleSave: typeof saveEdit = (output, callbacks) => {
    if (isCurrentUser && output.position !== "owner") {
      pendingSaveRef.current = () => saveEdit(output, callbacks)
      demotion.open()
    } else {
      saveEdit(output, callbacks)
    }
  }

  return (
    <FormScreen
      title={member.name}
      subtitle={member.email}
      trailing={
        <IconButton
          icon={Ellipsis}
          label={t("common:actions.more")}
          onPress={onOpenMenu}
        />
      }
      form={form}
      onSave={handleSave}
      isSaving={updateMember.isPending}
      successMessage={t("member.saved")}
    >
      <FormProvider {...form}>
        <AccessFields locations={locations} memberId={member.id} />
      </FormProvider>
      <ConfirmSheet
        {...demotion.sheetProps}
        title={t("member.demotionTitle")}
        message={t("member.demotionMessage")}
        confirmLabel={t("member.demotionConfirm")}
      />
    </FormScreen>
  )
}
