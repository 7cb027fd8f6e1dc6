/** Returns the URL that dials `phone`, however it was typed. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, "")}`
}
