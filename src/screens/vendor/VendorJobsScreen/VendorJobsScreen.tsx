export default function VendorJobsScreen(): null {
  return null
}
