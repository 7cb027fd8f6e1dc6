import { Component, type ReactNode } from "react"
import { View } from "react-native"
import EmptyState from "components/EmptyState/EmptyState"
import i18n from "locales/i18n"
import styles from "./styles"

type Props = { children: ReactNode }

type State = { hasError: boolean }

export default class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false }

  static getDerivedStateFromError(): State {
    return { hasError: true }
  }

  handleRetry = () => this.setState({ hasError: false })

  render() {
    if (!this.state.hasError) return this.props.children
    return (
      <View style={styles.screen}>
        <EmptyState
          illustration="failed"
          title={i18n.t("states.crashTitle")}
          message={i18n.t("states.crashMessage")}
          action={{ label: i18n.t("actions.retry"), onPress: this.handleRetry }}
        />
      </View>
    )
  }
}
