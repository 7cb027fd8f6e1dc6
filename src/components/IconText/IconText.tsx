import AppText from "components/AppText/AppText"
import Icon, { type IconComponent } from "components/Icon/Icon"
import Row from "components/Row/Row"
import { sizes, type TextColor, type TextVariant } from "styles/theme"

type Props = {
  icon: IconComponent
  text: string
  color?: TextColor
  variant?: TextVariant
  isCentered?: boolean
  maxFontSizeMultiplier?: number
}

export default function IconText({
  icon,
  text,
  color = "secondary",
  variant = "caption",
  isCentered = false,
  ...textProps
}: Props) {
  return (
    <Row justify={isCentered ? "center" : undefined}>
      <Icon icon={icon} size={sizes.iconSmall} color={color} />
      <AppText variant={variant} color={color} {...textProps}>
        {text}
      </AppText>
    </Row>
  )
}
