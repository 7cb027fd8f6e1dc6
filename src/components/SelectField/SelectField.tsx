import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import { View, type StyleProp, type ViewStyle } from "react-native"
import AppText from "components/AppText/AppText"
import FieldFrame from "components/FieldFrame/FieldFrame"
import FieldMessage from "components/FieldMessage/FieldMessage"
import Icon, { type IconComponent } from "components/Icon/Icon"
import Touchable from "components/Touchable/Touchable"

export type SelectFieldProps = {
  label: string
  valueLabel: string | undefined
  onPress: () => void
  placeholder?: string
  icon?: IconComponent
  error?: string
  hint?: string
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

/** A field whose value is chosen in a sheet instead of typed. */
export default function SelectField({
  label,
  valueLabel,
  onPress,
  placeholder,
  icon = ChevronDown,
  error,
  hint,
  isDisabled = false,
  style,
}: SelectFieldProps) {
  const { t } = useTranslation("common")
  return (
    <View style={style}>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: valueLabel }}
        accessibilityHint={error ?? hint}
        disabled={isDisabled}
        onPress={() => onPress()}
      >
        <FieldFrame
          label={label}
          trailing={<Icon icon={icon} size={18} color="secondary" />}
          isInvalid={Boolean(error)}
          isDisabled={isDisabled}
        >
          <AppText
            color={valueLabel ? "primary" : "secondary"}
            numberOfLines={2}
          >
            {valueLabel || (placeholder ?? t("fields.choose"))}
          </AppText>
        </FieldFrame>
      </Touchable>
      <FieldMessage label={label} error={error} hint={hint} />
    </View>
  )
}
