import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react"
import { useTranslation } from "react-i18next"
import {
  Pressable,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native"
import AppText from "components/AppText/AppText"
import FieldFrame from "components/FieldFrame/FieldFrame"
import FieldMessage from "components/FieldMessage/FieldMessage"
import IconButton from "components/IconButton/IconButton"
import Row from "components/Row/Row"
import { colors, fontScaleLimits, sizes } from "styles/theme"
import styles from "./styles"

export type TextFieldHandle = { focus: () => void }

export type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string
  error?: string
  hint?: string
  prefix?: string
  suffix?: string
  trailing?: ReactNode
  isPassword?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
  ref?: Ref<TextFieldHandle>
}

export default function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  trailing,
  isPassword = false,
  isDisabled = false,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation("common")
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)

  useImperativeHandle(
    ref,
    () => ({ focus: () => inputRef.current?.focus() }),
    []
  )

  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? "fields.hidePassword" : "fields.showPassword")}
      size={sizes.icon}
      color="secondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  )

  return (
    <View style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
      >
        <FieldFrame
          label={label}
          trailing={isPassword ? revealButton : trailing}
          isFocused={isFocused}
          isInvalid={Boolean(error)}
          isDisabled={isDisabled}
        >
          <Row gap="xxs">
            {prefix ? <AppText color="secondary">{prefix}</AppText> : null}
            <TextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error ?? hint}
              editable={!isDisabled}
              secureTextEntry={isPassword && !isRevealed}
              autoCapitalize={isPassword ? "none" : undefined}
              autoCorrect={!isPassword}
              maxFontSizeMultiplier={fontScaleLimits.default}
              placeholderTextColor={colors.textSecondary}
              cursorColor={colors.accent}
              onFocus={(event) => {
                setIsFocused(true)
                onFocus?.(event)
              }}
              onBlur={(event) => {
                setIsFocused(false)
                onBlur?.(event)
              }}
              style={[styles.input, inputProps.multiline && styles.multiline]}
              {...inputProps}
            />
            {suffix ? <AppText color="secondary">{suffix}</AppText> : null}
          </Row>
        </FieldFrame>
      </Pressable>
      <FieldMessage label={label} error={error} hint={hint} />
    </View>
  )
}
