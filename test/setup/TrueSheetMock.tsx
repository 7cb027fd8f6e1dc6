import type { TrueSheetProps } from "@lodev09/react-native-true-sheet"
import { Component, createElement, isValidElement, type ReactNode } from "react"
import { BackHandler, type NativeEventSubscription, View } from "react-native"

const EVENT = { nativeEvent: {} } as never

function renderSlot(slot: TrueSheetProps["header"]): ReactNode {
  return !slot || isValidElement(slot) ? slot : createElement(slot)
}

/** Unlike the library's mock, renders its children only while presented. */
export default class TrueSheetMock extends Component<TrueSheetProps> {
  state = { isPresented: false }
  private backSubscription?: NativeEventSubscription

  async present(): Promise<void> {
    this.setState({ isPresented: true })
  }

  async dismiss(): Promise<void> {
    this.setState({ isPresented: false })
  }

  async resize(): Promise<void> {}

  componentDidMount(): void {
    if ((this.props.initialDetentIndex ?? -1) >= 0) this.present()
  }

  componentDidUpdate(
    _props: TrueSheetProps,
    previousState: this["state"]
  ): void {
    if (this.state.isPresented === previousState.isPresented) return
    if (this.state.isPresented) {
      this.backSubscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => this.handleBackPress()
      )
      this.props.onWillPresent?.(EVENT)
      this.props.onDidPresent?.(EVENT)
    } else {
      this.backSubscription?.remove()
      this.props.onWillDismiss?.(EVENT)
      this.props.onDidDismiss?.(EVENT)
    }
  }

  componentWillUnmount(): void {
    this.backSubscription?.remove()
  }

  private handleBackPress(): boolean {
    const { dismissible = true, onBackPress, onDismissAttempt } = this.props
    if (dismissible) this.dismiss()
    else onDismissAttempt?.(EVENT)
    return onBackPress?.() ?? (dismissible || onDismissAttempt !== undefined)
  }

  render(): ReactNode {
    if (!this.state.isPresented) return null
    return (
      <View testID="sheet">
        {renderSlot(this.props.header)}
        {this.props.children}
        {renderSlot(this.props.footer)}
      </View>
    )
  }
}
