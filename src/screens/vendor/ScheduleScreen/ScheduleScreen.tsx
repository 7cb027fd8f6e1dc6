export default function ScheduleScreen(): null {
  return null
}
