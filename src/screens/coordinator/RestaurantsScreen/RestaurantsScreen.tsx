export default function RestaurantsScreen(): null {
  return null
}
