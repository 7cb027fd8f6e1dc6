import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import type { SentInvite } from "services/api/team"

type Props = SheetVisibilityProps & { invite: SentInvite }

export default function InviteCodeSheet({ invite, ...sheetProps }: Props) {
  const { t } = useTranslation(["account", "common"])
  return (
    <Sheet
      {...sheetProps}
      title={t("invite.sentTitle")}
      primary={{ label: t("common:actions.done"), onPress: sheetProps.onClose }}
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
