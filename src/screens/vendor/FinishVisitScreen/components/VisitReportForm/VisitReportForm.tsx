import ActionFooter from "components/ActionFooter/ActionFooter"
import CertificatePicker from "components/CertificatePicker/CertificatePicker"
import FormDateField from "components/FormDateField/FormDateField"
import FormTextField from "components/FormTextField/FormTextField"
import Header from "components/Header/Header"
import PhotoPicker from "components/PhotoPicker/PhotoPicker"
import RadioCard from "components/RadioCard/RadioCard"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import { useIsOnline } from "hooks/useIsOnline"
import { useState } from "react"
import { Controller, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { addDaysToDate, getToday } from "utils/dates"
import type { ReportContext } from "../../reportContext"
import { useVisitReportForm } from "../../useVisitReportForm"

const MAX_PARTS_DAY_COUNT = 365

type Props = { context: ReportContext }

export default function VisitReportForm({ context }: Props) {
  const { t } = useTranslation(["vendor", "visitReports"])
  const isOnline = useIsOnline()
  const { form, sendReport, isSending } = useVisitReportForm(context)
  const { control, getValues } = form
  const { field: outcome } = useController({ control, name: "isWorkFinished" })
  // A repair's draft may already hold certificates, which must stay visible.
  const [showsCertificates] = useState(() => {
    const { photos, pdf } = getValues("certificates")
    return context.acceptsCertificates || photos.length > 0 || pdf !== null
  })
  const today = getToday(context.openVisit.display.timeZone)

  return (
    <Screen
      header={<Header title={t("finish.title")} subtitle={context.subtitle} />}
      footer={
        <ActionFooter
          note={isOnline ? undefined : t("visitReports:pendingDetail")}
          primary={{
            label: t("finish.send"),
            isIrreversible: true,
            onPress: sendReport,
            isLoading: isSending,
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
        subtitle={t(
          context.isDiagnosis ? "finish.diagnosisHint" : "finish.returnHint"
        )}
        isSelected={!outcome.value}
        onPress={() => outcome.onChange(false)}
      />
      {!outcome.value && (
        <FormDateField
          isClearable
          control={control}
          name="partsExpectedOn"
          label={t("visitReports:parts.label")}
          placeholder={t("visitReports:parts.placeholder")}
          hint={t("visitReports:parts.hint")}
          minDate={today}
          maxDate={addDaysToDate(today, MAX_PARTS_DAY_COUNT)}
        />
      )}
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
