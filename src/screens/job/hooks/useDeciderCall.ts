import type { ButtonProps } from "components/Button/Button"
import { useExternalLinks } from "hooks/useExternalLinks"
import { useTranslation } from "react-i18next"
import type { JobDetail } from "services/api/jobs"
import { useExceededLimit } from "./useExceededLimit"

/** The button that calls whoever can decide on a total above the user's limit. */
export function useDeciderCall(job: JobDetail): ButtonProps | undefined {
  const { t } = useTranslation("job")
  const { callPhone } = useExternalLinks()
  const exceededLimit = useExceededLimit(job)
  const [decider] = job.deciders

  if (exceededLimit === null || !decider?.phone) return undefined
  return {
    label: t("contacts.call", { name: decider.name }),
    onPress: () => callPhone(decider.phone),
  }
}
