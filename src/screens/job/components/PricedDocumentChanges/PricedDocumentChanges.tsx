import Big from "big.js"
import { useTranslation } from "react-i18next"
import PricedDocumentRow from "components/PricedDocumentRow/PricedDocumentRow"
import Notice from "components/Notice/Notice"
import Section from "components/Section/Section"
import type { Schemas } from "services/api/types"
import { formatMoneyDifference } from "utils/numberFormat"
import {
  describeLineChange,
  listRateWarnings,
  type AuditFinding,
} from "../../pricedDocumentWarnings"

type Props = {
  comparison: Schemas["QuoteComparison"]
  findings?: readonly AuditFinding[]
  currency: string
}

/** Lists the changed lines of `comparison`, each with its `findings`. */
export default function PricedDocumentChanges({
  comparison,
  findings = [],
  currency,
}: Props) {
  const { t } = useTranslation(["job", "common"])
  const { lineChanges, taxDifference } = comparison
  const hasTaxChange = !Big(taxDifference).eq(0)

  /** An undefined `change` selects the findings that refer to no changed line. */
  function listFindingTexts(
    change: Schemas["LineChange"] | undefined
  ): string[] {
    return findings
      .filter(
        ({ lineKind }) =>
          lineChanges.find(({ kind }) => kind === lineKind) === change
      )
      .map(({ text }) => text)
  }
  const otherFindings = listFindingTexts(undefined)

  return (
    <>
      {(lineChanges.length > 0 || hasTaxChange) && (
        <Section title={t("changes.title")} gap="md">
          {lineChanges.map((change, index) => (
            <PricedDocumentRow
              key={index}
              title={change.description}
              detail={describeLineChange(change, currency)}
              warnings={[
                ...listRateWarnings(change.current, currency),
                ...listFindingTexts(change),
              ]}
              amount={formatMoneyDifference(change.amountDifference, currency)}
            />
          ))}
          {hasTaxChange && (
            <PricedDocumentRow
              title={t("common:pricedDocument.tax")}
              amount={formatMoneyDifference(taxDifference, currency)}
            />
          )}
        </Section>
      )}
      {otherFindings.length > 0 && (
        <Notice
          tone="warning"
          title={t("audit.title")}
          message={otherFindings.join("\n")}
        />
      )}
    </>
  )
}
