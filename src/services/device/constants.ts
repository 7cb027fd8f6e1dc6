export const MAX_PHOTO_SIDE_PX = 1600
