import { useTranslation } from "react-i18next"
import { View } from "react-native"
import LogoMark from "assets/logo-mark.svg"
import AppText from "components/AppText/AppText"
import styles from "./styles"

type Props = { isLarge?: boolean }

export default function Logo({ isLarge = false }: Props) {
  const { t } = useTranslation("common")
  const markSize = isLarge ? 36 : 26
  return (
    <View accessible role="img" aria-label={t("appName")} style={styles.logo}>
      <LogoMark width={markSize} height={markSize} />
      <AppText
        variant={isLarge ? "tabTitle" : "question"}
        allowFontScaling={false}
        style={styles.wordmark}
      >
        {t("appName")}
      </AppText>
    </View>
  )
}
