import { zodResolver } from "@hookform/resolvers/zod"
import CategoryPicker from "components/CategoryPicker/CategoryPicker"
import EquipmentField from "components/EquipmentField/EquipmentField"
import FieldMessage from "components/FieldMessage/FieldMessage"
import FormScreen from "components/FormScreen/FormScreen"
import Notice from "components/Notice/Notice"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import { type Edit, useEdit } from "hooks/useEdit"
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

function getValues(job: JobDetail): RequestValues {
  return createRequestValues({
    clientId: job.id,
    locationId: job.locationId,
    categoryId: job.categoryId,
    equipmentId: job.equipmentId,
    description: job.description,
    photos: job.photos,
    preferredWindows: job.preferredWindows.filter(isUpcoming),
  })
}

export default function EditRequestForm({ job }: Props) {
  const coordinatorCaption = useCoordinatorCaption(job.locationId)
  const { t } = useTranslation("request")
  const { uploadPhotos } = useUploads()
  const update = useUpdateRequest(job.id, { showsErrorInline: true })
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: getValues(job),
  })
  const { control } = form
  const { field: photosField, fieldState: photosState } = useController({
    control,
    name: "photos",
  })
  const isEditable = job.allowedActions.includes("update_request")

  const save = useApiMutation({
    mutationFn: async ({
      photos,
      expectedValues: { photos: expectedPhotos, ...expectedFields },
      ...changes
    }: Edit<RequestValues, JobDetail>) =>
      update.mutateAsync({
        ...changes,
        photoIds: photos && (await uploadPhotos(photos)),
        expectedValues: {
          ...expectedFields,
          photoIds: expectedPhotos?.map(({ id }) => id),
        },
      }),
  })
  const saveEdit = useEdit({
    form,
    record: job,
    getValues,
    getValueLabels: ({ category, equipment }) => ({
      categoryId: category.name,
      equipmentId: equipment?.label,
    }),
    mutation: save,
  })

  return (
    <FormScreen
      title={t("edit.title")}
      subtitle={joinDetails([
        `#${job.jobNumber}`,
        coordinatorCaption ?? job.location.name,
      ])}
      form={form}
      onSave={saveEdit}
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
        onSelect={({ categoryId }) =>
          form.setValue("categoryId", categoryId, { shouldDirty: true })
        }
      />
      <DescriptionField control={control} />
      <PhotoPicker photos={photosField.value} onChange={photosField.onChange} />
      <FieldMessage error={photosState.error?.message} />
      {(job.urgency !== "emergency" || job.preferredWindows.length > 0) && (
        <WindowsField control={control} timeZone={job.location.timezone} />
      )}
    </FormScreen>
  )
}
