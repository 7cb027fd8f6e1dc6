import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import { useTranslation } from "react-i18next"

const METHODS = ["card", "manual"] as const

export type PaymentMethod = (typeof METHODS)[number]

type Props = { value: PaymentMethod; onChange: (value: PaymentMethod) => void }

export default function PaymentMethodControl(props: Props) {
  const { t } = useTranslation("paymentNotices")
  return (
    <SegmentedControl
      {...props}
      segments={METHODS.map((value) => ({
        value,
        label: t(`methods.${value}`),
      }))}
    />
  )
}
