import ChevronDown from "lucide-react-native/icons/chevron-down"
import Chip, { type ChipProps } from "components/Chip/Chip"

/** A chip that opens a picker. `isSelected` marks an applied filter. */
export default function FilterChip(
  props: Omit<ChipProps, "trailingIcon" | "role">
) {
  return <Chip {...props} trailingIcon={ChevronDown} />
}
