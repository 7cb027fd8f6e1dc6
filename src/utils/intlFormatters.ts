import { getLocale } from "locales/i18n"

/** Hermes creates each formatter through the platform's ICU, which is slow. */
function cacheFormatters<Options, Formatter>(
  createFormatter: (locale: string, options: Options) => Formatter
): (options: Options, locale?: string) => Formatter {
  const formatters = new Map<string, Formatter>()
  return (options, locale = getLocale()) => {
    const key = JSON.stringify([locale, options])
    const formatter = formatters.get(key) ?? createFormatter(locale, options)
    formatters.set(key, formatter)
    return formatter
  }
}

export const getNumberFormatter = cacheFormatters(
  (locale, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options)
)

export const getDateTimeFormatter = cacheFormatters(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options)
)
