import Star from "lucide-react-native/icons/star"
import { useRetainedState } from "hooks/useRetainedState"
import { useTranslation } from "react-i18next"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import Sheet from "components/Sheet/Sheet"
import TextField from "components/TextField/TextField"
import Touchable from "components/Touchable/Touchable"
import { useRateVendor } from "services/api/jobActions"
import { colors } from "styles/theme"
import { bindSheetAction, INLINE_ERROR } from "utils/bindSheetAction"
import type { ActionSheetProps } from "../../actions/types"
import styles from "./styles"

const STAR_COUNTS = [1, 2, 3, 4, 5]
const MAX_NOTE_LENGTH = 1000

export default function RatingSheet({ job, visibility }: ActionSheetProps) {
  const { t } = useTranslation("job")
  const [rating, setRating] = useRetainedState("rating", 0)
  const [note, setNote] = useRetainedState("note", "")
  const mutation = useRateVendor(job.id, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: t("rating.done"),
  })

  return (
    <Sheet
      {...sheetProps}
      title={t("rating.title")}
      subtitle={job.vendor?.name}
      isOnlineOnly
      primary={{
        label: t("rating.submit"),
        isDisabled: rating === 0,
        isLoading: mutation.isPending,
        isIrreversible: true,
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
              color={count <= rating ? "primary" : "secondary"}
              fill={count <= rating ? colors.textPrimary : undefined}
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
