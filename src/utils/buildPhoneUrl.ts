const EXTENSION_MARKER = /[a-z#,;]/i

/** Returns a `tel:` URL that dials any extension after two pauses. */
export function buildPhoneUrl(phone: string): string {
  const [numberText = "", ...extensionParts] = phone.split(EXTENSION_MARKER)
  const number = numberText.replace(/[^\d+]/g, "")
  const extension = extensionParts.join("").replace(/\D/g, "")
  return extension ? `tel:${number},,${extension}` : `tel:${number}`
}
