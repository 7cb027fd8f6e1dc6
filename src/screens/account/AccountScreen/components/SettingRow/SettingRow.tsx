import Icon, { type IconComponent } from "components/Icon/Icon"
import ListRow from "components/ListRow/ListRow"

type Props = {
  icon: IconComponent
  title: string
  subtitle?: string
  onPress: () => void
  isDestructive?: boolean
}

export default function SettingRow({
  icon,
  isDestructive = false,
  ...rowProps
}: Props) {
  const color = isDestructive ? "accent" : "primary"
  return (
    <ListRow
      {...rowProps}
      titleColor={color}
      leading={<Icon icon={icon} size={22} color={color} />}
    />
  )
}
