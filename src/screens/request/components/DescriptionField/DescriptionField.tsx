import FormTextField from "components/FormTextField/FormTextField"
import { type Control, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  MAX_DESCRIPTION_LENGTH,
  type RequestValues,
} from "screens/request/requestForm"

const MIN_LENGTH_FOR_COUNT = 800

type Props = { control: Control<RequestValues>; placeholder?: string }

export default function DescriptionField({ control, placeholder }: Props) {
  const { t } = useTranslation("request")
  const { length } = useWatch({ control, name: "description" })
  return (
    <FormTextField
      control={control}
      name="description"
      label={t("details.description")}
      placeholder={placeholder}
      hint={
        length >= MIN_LENGTH_FOR_COUNT
          ? t("details.characterCount", { length, max: MAX_DESCRIPTION_LENGTH })
          : undefined
      }
      multiline
    />
  )
}
