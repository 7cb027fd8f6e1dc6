import i18n from "locales/i18n"
import { z } from "zod/v3"

export const MIN_PASSWORD_LENGTH = 8

// Neither schema trims, since spaces are part of a password.
export const currentPasswordSchema = z
  .string()
  .refine(Boolean, () => ({ message: i18n.t("validation.required") }))

export const newPasswordSchema = z.string().refine(
  (password) => password.length >= MIN_PASSWORD_LENGTH,
  () => ({
    message: i18n.t("validation.tooShort", { min: MIN_PASSWORD_LENGTH }),
  })
)
