import ChevronRight from "lucide-react-native/icons/chevron-right"
import Star from "lucide-react-native/icons/star"
import { useTranslation } from "react-i18next"
import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"

type Props = { onPress: () => void }

export default function RatingPrompt({ onPress }: Props) {
  const { t } = useTranslation("job")
  return (
    <Card tone="warning" onPress={onPress}>
      <Row gap="md">
        <Icon icon={Star} color="warning" />
        <Column isFlexible>
          <AppText variant="label" color="warning">
            {t("rating.prompt")}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} size={18} color="warning" />
      </Row>
    </Card>
  )
}
