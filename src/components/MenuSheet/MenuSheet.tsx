import { useRef } from "react"
import { useTranslation } from "react-i18next"
import Column from "components/Column/Column"
import Icon, { type IconComponent } from "components/Icon/Icon"
import ListRow from "components/ListRow/ListRow"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useIsOnline } from "hooks/useIsOnline"
import { delayIrreversibleButtons } from "hooks/usePressDelay"

export type MenuItem = {
  label: string
  subtitle?: string
  icon: IconComponent
  /** Runs after the menu is dismissed, so it can present a sheet or picker. */
  onPress: () => unknown
  isDestructive?: boolean
  isOnlineOnly?: boolean
}

type Props = Omit<SheetVisibilityProps, "onDismissed"> & {
  title: string
  subtitle?: string
  items: readonly MenuItem[]
}

export default function MenuSheet({ items, ...sheetProps }: Props) {
  const { t } = useTranslation("common")
  const isOnline = useIsOnline()
  const selectedItemRef = useRef<MenuItem | null>(null)
  const orderedItems = [
    ...items.filter((item) => !item.isDestructive),
    ...items.filter((item) => item.isDestructive),
  ]

  function handleSelect(item: MenuItem) {
    selectedItemRef.current = item
    delayIrreversibleButtons()
    sheetProps.onClose()
  }

  function handleDismissed() {
    selectedItemRef.current?.onPress()
    selectedItemRef.current = null
  }

  return (
    <Sheet {...sheetProps} onDismissed={handleDismissed}>
      <Column>
        {orderedItems.map((item, index) => {
          const isBlocked = item.isOnlineOnly && !isOnline
          const color = item.isDestructive ? "accent" : "primary"
          return (
            <ListRow
              key={item.label}
              title={item.label}
              titleColor={color}
              subtitle={isBlocked ? t("states.needsConnection") : item.subtitle}
              leading={
                <Icon
                  icon={item.icon}
                  size={22}
                  color={isBlocked ? "secondary" : color}
                />
              }
              trailing={null}
              hasDivider={index < items.length - 1}
              isDisabled={isBlocked}
              onPress={() => handleSelect(item)}
            />
          )
        })}
      </Column>
    </Sheet>
  )
}
