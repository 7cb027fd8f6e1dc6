import ActionFooter from "components/ActionFooter/ActionFooter"
import CardFormSheet from "components/CardFormSheet/CardFormSheet"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import IconTile from "components/IconTile/IconTile"
import ListRow from "components/ListRow/ListRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import { useDisclosure } from "hooks/useDisclosure"
import { useItemSheet } from "hooks/useItemSheet"
import CreditCard from "lucide-react-native/icons/credit-card"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import {
  isGatewayMissing,
  type PaymentCard,
  useCards,
} from "services/api/cards"
import { sizes } from "styles/theme"
import { formatCardExpiry, formatCardName } from "utils/cardFormat"
import { joinDetails } from "utils/text"
import RemoveCardSheet from "./components/RemoveCardSheet/RemoveCardSheet"

export default function CardsScreen() {
  const { t } = useTranslation("payments")
  const cards = useCards()
  const cardForm = useDisclosure()
  const removalSheet = useItemSheet<PaymentCard>()
  const header = <Header title={t("cards.title")} />

  function renderCard(card: PaymentCard) {
    return (
      <ListRow
        leading={<IconTile icon={CreditCard} />}
        title={formatCardName(card)}
        subtitle={joinDetails([
          formatCardExpiry(card),
          card.isDefault && t("cards.default"),
        ])}
        action={
          <IconButton
            icon={Trash}
            size={sizes.icon}
            color="secondary"
            label={t("cards.remove", { card: formatCardName(card) })}
            onPress={() => removalSheet.open(card)}
          />
        }
      />
    )
  }

  if (isGatewayMissing(cards.error)) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="card"
          title={t("noGateway.title")}
          message={t("noGateway.message")}
        />
      </Screen>
    )
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <ActionFooter
          isOnlineOnly
          note={t("cards.sharedNote")}
          primary={{ label: t("card.add"), icon: Plus, onPress: cardForm.open }}
        />
      }
    >
      <PagedList
        query={cards}
        items={cards.data}
        keyExtractor={(card) => card.id}
        renderItem={({ item }) => renderCard(item)}
        skeleton={<SkeletonRows count={2} />}
        empty={
          <EmptyState
            illustration="card"
            title={t("cards.emptyTitle")}
            message={t("cards.emptyMessage")}
          />
        }
      />
      <CardFormSheet
        isOpen={cardForm.isOpen}
        onClose={cardForm.close}
        onSaved={cards.refetch}
      />
      {removalSheet.item && (
        <RemoveCardSheet
          {...removalSheet.sheetProps}
          card={removalSheet.item}
        />
      )}
    </Screen>
  )
}
