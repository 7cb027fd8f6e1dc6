import { zodResolver } from "@hookform/resolvers/zod"
import ActionFooter from "components/ActionFooter/ActionFooter"
import CertificatePicker from "components/CertificatePicker/CertificatePicker"
import FormTextField from "components/FormTextField/FormTextField"
import Header from "components/Header/Header"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import RadioCard from "components/RadioCard/RadioCard"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import { useDraft } from "hooks/useDraft"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { Controller, useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { formatJobSubtitle } from "screens/vendor/formatJobSubtitle"
import { useDraftSaving } from "screens/vendor/hooks/useDraftSaving"
import type { JobDetail } from "services/api/jobs"
import { showToast } from "services/toast/toast"
import {
  EMPTY_VISIT_REPORT,
  useSendVisitReport,
  type VisitReport,
  visitReportSchema,
} from "../../visitReport"

type Props = { job: JobDetail }

export default function VisitReportForm({ job }: Props) {
  const { t } = useTranslation("vendor")
  const navigation = useRootNavigation()
  const report = useSendVisitReport(job.id)
  // The draft key includes the visit, so a return visit starts with an empty report.
  const [visitId] = useState(
    job.appointments.find(({ stage }) => stage === "started")?.id
  )
  const draft = useDraft<VisitReport>(`visitReport.${visitId ?? job.id}`)
  const { control, getValues, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(visitReportSchema),
    defaultValues: draft.readDraft() ?? EMPTY_VISIT_REPORT,
  })
  const { field: outcome } = useController({ control, name: "isWorkFinished" })
  // A repair's draft may already hold certificates, which must stay visible.
  const [showsCertificates] = useState(() => {
    const { photos, pdf } = getValues("certificates")
    return (
      !job.category.isRepair ||
      job.planId !== null ||
      photos.length > 0 ||
      pdf !== null
    )
  })
  useDraftSaving(subscribe, draft, EMPTY_VISIT_REPORT)

  function handleSent() {
    draft.clearDraft()
    showToast({ message: t("finish.done"), tone: "success" })
    navigation.goBack()
  }

  return (
    <Screen
      header={
        <Header title={t("finish.title")} subtitle={formatJobSubtitle(job)} />
      }
      footer={
        <ActionFooter
          isOnlineOnly
          primary={{
            label: t("finish.send"),
            isIrreversible: true,
            onPress: handleSubmit((values) =>
              report.mutate(values, { onSuccess: handleSent })
            ),
            isLoading: report.isPending,
          }}
        />
      }
    >
      <RadioCard
        title={t("finish.finishedTitle")}
        subtitle={t("finish.finishedHint")}
        isSelected={outcome.value}
        onPress={() => outcome.onChange(true)}
      />
      <RadioCard
        title={t("finish.returnTitle")}
        subtitle={t("finish.returnHint")}
        isSelected={!outcome.value}
        onPress={() => outcome.onChange(false)}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t("finish.note")}
        placeholder={t(
          outcome.value
            ? "finish.finishedPlaceholder"
            : "finish.returnPlaceholder"
        )}
      />
      <Section title={t("finish.photos")} gap="sm">
        <Controller
          control={control}
          name="photos"
          render={({ field }) => (
            <PhotoPicker photos={field.value} onChange={field.onChange} />
          )}
        />
      </Section>
      {showsCertificates && (
        <CertificatePicker control={control} name="certificates" />
      )}
    </Screen>
  )
}
