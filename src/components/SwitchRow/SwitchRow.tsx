import ListRow from "components/ListRow/ListRow"
import Toggle from "components/Toggle/Toggle"

export type SwitchRowProps = {
  title: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
  hasDivider?: boolean
  accessibilityLabel?: string
}

export default function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
  hasDivider,
  accessibilityLabel = title,
}: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isDisabled={isDisabled}
      hasDivider={hasDivider}
      action={
        <Toggle
          accessibilityLabel={accessibilityLabel}
          value={value}
          onChange={onChange}
          isDisabled={isDisabled}
        />
      }
    />
  )
}
