import type { ReactNode } from "react"
import Column from "components/Column/Column"
import SectionHeader, {
  type SectionHeaderProps,
} from "components/SectionHeader/SectionHeader"
import type { spacing } from "styles/theme"

type Props = SectionHeaderProps & {
  gap?: keyof typeof spacing
  children: ReactNode
}

export default function Section({ title, action, gap, children }: Props) {
  return (
    <Column gap={gap}>
      <SectionHeader title={title} action={action} />
      {children}
    </Column>
  )
}
