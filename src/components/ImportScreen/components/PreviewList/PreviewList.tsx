import Column from "components/Column/Column"
import Divider from "components/Divider/Divider"
import ListRow from "components/ListRow/ListRow"
import Notice from "components/Notice/Notice"
import Section from "components/Section/Section"
import Tag from "components/Tag/Tag"
import TextButton from "components/TextButton/TextButton"
import { Fragment, useState } from "react"
import { useTranslation } from "react-i18next"
import { formatNumber } from "utils/numberFormat"
import type { ImportReport } from "../../types"

const PAGE_SIZE = 50

type Props = { title: string; items: ImportReport["preview"] }

export default function PreviewList({ title, items }: Props) {
  const { t } = useTranslation("coordinator")
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const hiddenCount = items.length - visibleCount

  if (items.length === 0) return null
  return (
    <Section title={title}>
      {items.slice(0, visibleCount).map((item) => (
        <Fragment key={item.rowNumber}>
          <ListRow
            title={item.title}
            subtitle={item.details.join("\n")}
            hasDivider={item.changes.length === 0}
            trailing={
              <Tag
                label={t(item.isNew ? "import.new" : "import.update")}
                tone={item.isNew ? "success" : "info"}
              />
            }
          />
          {item.changes.length > 0 && (
            <Column gap="md">
              <Notice
                tone="warning"
                message={item.changes
                  .map((change) => t("import.change", change))
                  .join("\n")}
              />
              <Divider />
            </Column>
          )}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          isCentered
          label={t("import.showMore", { remainder: formatNumber(hiddenCount) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  )
}
