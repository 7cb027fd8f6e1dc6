import AppText from "components/AppText/AppText"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { FIGURE_NAMES } from "../../figureNames"
import styles from "./styles"

/** Hidden from screen readers, since each figure's label includes its heading. */
export default function FigureHeadings() {
  const { t } = useTranslation("restaurant")

  return (
    <View aria-hidden style={styles.row}>
      {FIGURE_NAMES.map((name) => (
        <AppText
          key={name}
          variant="footnote"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.heading}
        >
          {t(`overview.figures.${name}`)}
        </AppText>
      ))}
    </View>
  )
}
