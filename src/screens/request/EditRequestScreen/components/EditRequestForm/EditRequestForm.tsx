import { zodResolver } from "@hookform/resolvers/zod"
import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import EquipmentField from "components/EquipmentField/EquipmentField"
import FormScreen from "components/FormScreen/FormScreen"
import Notice from "components/Notice/Notice"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import { useState } from "react"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import DescriptionField from "screens/request/components/DescriptionField/DescriptionField"
import WindowsField from "screens/request/components/WindowsField/WindowsField"
import {
  createRequestValues,
  isUpcoming,
  requestSchema,
  type RequestValues,
} from "screens/request/requestForm"
import { useUpdateRequest } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { useUploads } from "services/api/uploads"
import { useApiMutation } from "services/api/useApiMutation"
import { joinDetails } from "utils/text"

type Props = { job: JobDetail }

export default function EditRequestForm({ job }: Props) {
  const { t } = useTranslation("request")
  const { uploadPhotos } = useUploads()
  const update = useUpdateRequest(job.id, { showsErrorInline: true })
  const [defaultValues] = useState(() =>
    createRequestValues({
      locationId: job.locationId,
      categoryId: job.categoryId,
      equipmentId: job.equipmentId,
      description: job.description,
      photos: job.photos,
      preferredWindows: job.preferredWindows.filter(isUpcoming),
    })
  )
  const form = useForm({ resolver: zodResolver(requestSchema), defaultValues })
  const { control } = form
  const photosField = useController({ control, name: "photos" }).field
  const isEditable = job.allowedActions.includes("update_request")

  const save = useApiMutation({
    mutationFn: async ({
      categoryId,
      equipmentId,
      description,
      preferredWindows,
      photos,
    }: RequestValues) =>
      update.mutateAsync({
        categoryId,
        equipmentId,
        description,
        preferredWindows,
        photoIds: await uploadPhotos(photos),
      }),
  })

  return (
    <FormScreen
      title={t("edit.title")}
      subtitle={joinDetails([`#${job.jobNumber}`, job.location.name])}
      form={form}
      onSave={save.mutate}
      isSaving={save.isPending}
      isSaveDisabled={!isEditable}
      successMessage={t("edit.saved")}
    >
      {!isEditable && (
        <Notice
          isAlert
          tone="warning"
          title={t("edit.lockedTitle")}
          message={t("edit.lockedMessage")}
        />
      )}
      <CategoryPicker
        control={control}
        name="categoryId"
        label={t("categories.label")}
      />
      <EquipmentField
        control={control}
        name="equipmentId"
        locationId={job.locationId}
        placeholder={job.equipment?.label}
      />
      <DescriptionField control={control} />
      <PhotoPicker photos={photosField.value} onChange={photosField.onChange} />
      <WindowsField control={control} timeZone={job.location.timezone} />
    </FormScreen>
  )
}
