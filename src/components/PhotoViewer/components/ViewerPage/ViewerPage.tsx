import AppText from "components/AppText/AppText"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, Image, View } from "react-native"
import { colors } from "styles/theme"
import styles from "./styles"

type Props = { uri: string }

export default function ViewerPage({ uri }: Props) {
  const { t } = useTranslation("request")
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">(
    "loading"
  )

  return (
    <View style={styles.page}>
      {status === "loading" && (
        <ActivityIndicator aria-hidden color={colors.textInverse} />
      )}
      {status === "failed" ? (
        <AppText color="inverse" align="center" style={styles.message}>
          {t("photos.loadFailed")}
        </AppText>
      ) : (
        <Image
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode a local file at the unzoomed size.
          resizeMethod="scale"
          onLoad={() => setStatus("loaded")}
          onError={() => setStatus("failed")}
          style={styles.image}
        />
      )}
    </View>
  )
}
