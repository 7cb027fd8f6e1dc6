import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { TextInput, View, type TextInputProps } from "react-native"
import Icon from "components/Icon/Icon"
import IconButton from "components/IconButton/IconButton"
import { colors, fontScaleLimits } from "styles/theme"
import styles from "./styles"

const MAX_QUERY_LENGTH = 100

type Props = Omit<TextInputProps, "style"> & {
  value: string
  onChangeText: (text: string) => void
  /** Also the field's accessible name. */
  placeholder: string
}

export default function SearchField(inputProps: Props) {
  const { t } = useTranslation("common")
  const { value, placeholder, onChangeText } = inputProps

  return (
    <View style={styles.field}>
      <Icon icon={Search} color="accent" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={fontScaleLimits.moderate}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          label={t("fields.clearSearch")}
          size={18}
          color="secondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  )
}
