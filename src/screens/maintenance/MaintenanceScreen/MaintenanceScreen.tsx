export default function MaintenanceScreen(): null {
  return null
}
