import Star from "lucide-react-native/icons/star"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import Sheet from "components/Sheet/Sheet"
import TextField from "components/TextField/TextField"
import Touchable from "components/Touchable/Touchable"
import { useRateVendor } from "services/api/jobActions"
import { colors } from "styles/theme"
import { bindSheetAction, INLINE_ERROR } from "../../bindSheetAction"
import type { JobSheets } from "../../hooks/useJobSheets"
import styles from "./styles"

const STAR_COUNTS = [1, 2, 3, 4, 5]
const MAX_NOTE_LENGTH = 1000

type Props = { sheets: JobSheets }

export default function RatingSheet({ sheets }: Props) {
  const { t } = useTranslation("job")
  const [rating, setRating] = useState(0)
  const [note, setNote] = useState("")
  const mutation = useRateVendor(sheets.job.id, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    sheets,
    name: "rate_vendor",
    mutation,
    successMessage: t("rating.done"),
  })

  return (
    <Sheet
      {...sheetProps}
      title={t("rating.title")}
      subtitle={sheets.job.vendor?.name}
      isOnlineOnly
      primary={{
        label: t("rating.submit"),
        isDisabled: rating === 0,
        isLoading: mutation.isPending,
        onPress: () => submit({ rating, note }),
      }}
    >
      <Row
        role="radiogroup"
        aria-label={t("rating.title")}
        gap="xs"
        justify="center"
      >
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === rating}
            aria-label={t("rating.stars", { count })}
            onPress={() => setRating(count)}
            style={styles.star}
          >
            <Icon
              icon={Star}
              size={36}
              color={count <= rating ? "accent" : "secondary"}
              fill={count <= rating ? colors.accent : undefined}
            />
          </Touchable>
        ))}
      </Row>
      <TextField
        multiline
        label={t("rating.comment")}
        hint={t("rating.hint")}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  )
}
