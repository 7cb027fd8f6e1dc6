import Card from "components/Card/Card"
import Chip from "components/Chip/Chip"
import Column from "components/Column/Column"
import FieldMessage from "components/FieldMessage/FieldMessage"
import Row from "components/Row/Row"
import Plus from "lucide-react-native/icons/plus"
import { useFieldArray } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { showToast } from "services/toast/toast"
import {
  type PricedDocumentForm,
  createLine,
  LINE_KINDS,
  type LineValues,
  MAX_LINE_COUNT,
} from "../../pricedDocumentForm"
import LineCard from "../LineCard/LineCard"
import LineRow from "../LineRow/LineRow"
import styles from "./styles"

type Props = {
  form: PricedDocumentForm
  job: JobDetail
  /** The index of the expanded line. Every other line is collapsed to a row. */
  openIndex: number | null
  onOpen: (index: number | null) => void
}

export default function LineList({ form, job, openIndex, onOpen }: Props) {
  const { t } = useTranslation(["vendor", "common"])
  const { fields, insert, remove } = useFieldArray({
    control: form.control,
    name: "lines",
  })
  const splitIndex = openIndex ?? fields.length
  const openField = fields[splitIndex]
  const isFull = fields.length >= MAX_LINE_COUNT

  function addLine(index: number, line: LineValues) {
    insert(index, line)
    onOpen(index)
  }

  function handleRemove(index: number) {
    const line = form.getValues(`lines.${index}`)
    remove(index)
    onOpen(null)
    showToast({
      message: t("editor.lineRemoved"),
      action: {
        label: t("common:actions.undo"),
        onPress: () => addLine(index, line),
      },
    })
  }

  function renderRows(startIndex: number, endIndex: number) {
    const rowFields = fields.slice(startIndex, endIndex)
    if (rowFields.length === 0) return null
    return (
      <Card style={styles.rows}>
        {rowFields.map((field, offset) => (
          <LineRow
            key={field.id}
            line={form.getValues(`lines.${startIndex + offset}`)}
            job={job}
            hasDivider={offset < rowFields.length - 1}
            onPress={() => onOpen(startIndex + offset)}
          />
        ))}
      </Card>
    )
  }

  return (
    <Column gap="sm">
      {renderRows(0, splitIndex)}
      {openField && (
        <LineCard
          key={openField.id}
          form={form}
          job={job}
          index={splitIndex}
          onRemove={() => handleRemove(splitIndex)}
        />
      )}
      {renderRows(splitIndex + 1, fields.length)}
      {fields.length === 0 && <FieldMessage hint={t("editor.noLines")} />}
      <Row isWrapping gap="xs">
        {LINE_KINDS.map((kind) => (
          <Chip
            key={kind}
            icon={Plus}
            label={t(`editor.kinds.${kind}.chip`)}
            accessibilityLabel={
              kind === "discount"
                ? undefined
                : t("editor.addLine", {
                    kind: t(`editor.kinds.${kind}.chip`),
                  })
            }
            isDisabled={isFull}
            onPress={() =>
              addLine(fields.length, createLine(kind, job.rateCard))
            }
            style={styles.chip}
          />
        ))}
      </Row>
      {isFull && (
        <FieldMessage hint={t("editor.lineLimit", { max: MAX_LINE_COUNT })} />
      )}
    </Column>
  )
}
