import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import OptionRow from "components/OptionRow/OptionRow"
import TextButton from "components/TextButton/TextButton"
import { useDisclosure } from "hooks/useDisclosure"
import Check from "lucide-react-native/icons/check"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { SelfCheck } from "screens/request/guidance/symptoms"
import styles from "./styles"

type Props = {
  checks: SelfCheck[]
  onFixed: (check: SelfCheck) => void
}

export default function SelfChecks({ checks, onFixed }: Props) {
  const { t } = useTranslation("request")
  const { isOpen, open, close } = useDisclosure()
  const [selectedCheck, setSelectedCheck] = useState(
    checks.length === 1 ? checks[0] : undefined
  )
  const title = t("selfChecks.title", { count: checks.length })

  return (
    <Column>
      <TextButton
        label={title}
        trailingIcon={isOpen ? ChevronUp : ChevronDown}
        isExpanded={isOpen}
        onPress={isOpen ? close : open}
        style={styles.toggle}
      />
      {isOpen && (
        <Card style={styles.card}>
          <AppText variant="caption" color="secondary">
            {t("selfChecks.caution")}
          </AppText>
          <Column role="radiogroup" aria-label={title}>
            {checks.map((check) => (
              <OptionRow
                key={check}
                label={t(`selfChecks.items.${check}.title`)}
                subtitle={t(`selfChecks.items.${check}.instruction`)}
                isSelected={check === selectedCheck}
                onPress={() => setSelectedCheck(check)}
              />
            ))}
          </Column>
          <Button
            isCompact
            variant="secondary"
            icon={Check}
            label={t("selfChecks.fixed")}
            isDisabled={!selectedCheck}
            onPress={() => selectedCheck && onFixed(selectedCheck)}
          />
        </Card>
      )}
    </Column>
  )
}
