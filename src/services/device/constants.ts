export const MAX_PHOTO_SIDE_PX = 1600

/** The scheme that AndroidManifest.xml and Info.plist register. */
export const APP_LINK_PREFIX = "pilotlight://"
