export default function VendorsScreen(): null {
  return null
}
