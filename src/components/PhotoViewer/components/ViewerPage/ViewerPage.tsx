import AppText from "components/AppText/AppText"
import ReloadingImage from "components/ReloadingImage/ReloadingImage"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { colors } from "styles/theme"
import styles from "./styles"

type Props = { uri: string }

export default function ViewerPage({ uri }: Props) {
  const { t } = useTranslation("request")
  const [isLoading, setIsLoading] = useState(true)

  return (
    <View style={styles.page}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors.textInverse} />
      )}
      <ReloadingImage
        uri={uri}
        fallback={
          <AppText color="inverse" align="center" style={styles.message}>
            {t("photos.loadFailed")}
          </AppText>
        }
        resizeMode="contain"
        // Android would otherwise decode a local file at the unzoomed size.
        resizeMethod="scale"
        onLoadStart={() => setIsLoading(true)}
        onLoad={() => setIsLoading(false)}
        onError={() => setIsLoading(false)}
        style={styles.image}
      />
    </View>
  )
}
