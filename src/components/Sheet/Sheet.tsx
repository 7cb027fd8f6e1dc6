import { useRef } from "react"
import { ScrollView } from "react-native"
import ActionButtons, {
  type ActionButtonsProps,
} from "components/ActionButtons/ActionButtons"
import SheetFrame, {
  type SheetFrameProps,
} from "components/SheetFrame/SheetFrame"
import styles from "./styles"

type Props = Omit<SheetFrameProps, "scrollableRef"> & ActionButtonsProps

export default function Sheet({
  primary,
  secondary,
  note,
  isOnlineOnly,
  children,
  ...frameProps
}: Props) {
  const scrollViewRef = useRef<ScrollView>(null)

  return (
    <SheetFrame
      scrollableRef={scrollViewRef}
      isBusy={primary?.isLoading || secondary?.isLoading}
      footer={
        (primary || secondary) && (
          <ActionButtons
            // A sheet stays on screen while it closes, after its action has succeeded.
            primary={
              primary && {
                ...primary,
                isDisabled: primary.isDisabled || !frameProps.isOpen,
              }
            }
            secondary={secondary}
            note={note}
            isOnlineOnly={isOnlineOnly}
          />
        )
      }
      {...frameProps}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  )
}
