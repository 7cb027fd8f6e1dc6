export default function JobsScreen(): null {
  return null
}
