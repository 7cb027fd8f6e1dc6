import Notice from "components/Notice/Notice"
import { getErrorMessage } from "services/api/errors"

type Props = { error: unknown }

export default function ErrorNotice({ error }: Props) {
  if (!error) return null
  return <Notice isAlert tone="accent" title={getErrorMessage(error)} />
}
