import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Sheet from "components/Sheet/Sheet"
import type { Disclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import type { SentInvite } from "services/api/team"

type Props = { sheet: Disclosure; invite: SentInvite }

export default function InviteCodeSheet({ sheet, invite }: Props) {
  const { t } = useTranslation(["account", "common"])
  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t("invite.sentTitle")}
      primary={{ label: t("common:actions.done"), onPress: sheet.close }}
    >
      <AppText>{t("invite.sentMessage", { email: invite.email })}</AppText>
      <Card tone="neutral">
        <AppText selectable variant="tabTitle" align="center">
          {invite.code}
        </AppText>
        <AppText variant="caption" color="secondary" align="center">
          {t("invite.codeHint")}
        </AppText>
      </Card>
    </Sheet>
  )
}
