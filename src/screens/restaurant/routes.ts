export type RestaurantParamList = Record<never, never>

export const restaurantScreens = {}
