import { parseLink } from "navigation/links"
import { z } from "zod/v3"

const labelLinkSchema = z.object({
  name: z.literal("RequestService"),
  params: z.object({ equipmentId: z.string().uuid() }),
})

/** Returns the equipment ID in `text`, or undefined if it is not a label's link. */
export function parseLabel(text: string): string | undefined {
  return labelLinkSchema.safeParse(parseLink(text)).data?.params.equipmentId
}
