import type { ReactNode } from "react"
import { View } from "react-native"
import AppText from "components/AppText/AppText"
import FadeInView from "components/FadeInView/FadeInView"
import Illustration, {
  type IllustrationName,
} from "components/Illustration/Illustration"
import { useAnnouncement } from "hooks/useAnnouncement"
import styles from "./styles"

type Props = {
  illustration: IllustrationName
  title: string
  message?: string
  children?: ReactNode
}

export default function SuccessView({
  illustration,
  title,
  message,
  children,
}: Props) {
  useAnnouncement(title)

  return (
    <FadeInView style={styles.container}>
      <View style={styles.illustration}>
        <Illustration name={illustration} initialScale={0.6} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="question" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </FadeInView>
  )
}
