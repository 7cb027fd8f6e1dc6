export default function InboxScreen(): null {
  return null
}
