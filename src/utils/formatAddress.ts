type Address = { street: string; city: string; postcode: string }

/** "12 Mercer Street, New York 10013" */
export function formatAddress({ street, city, postcode }: Address): string {
  return `${street}, ${city} ${postcode}`
}
