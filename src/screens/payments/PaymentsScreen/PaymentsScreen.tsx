export default function PaymentsScreen(): null {
  return null
}
