import ActionFooter from "components/ActionFooter/ActionFooter"
import AppText from "components/AppText/AppText"
import BlockVendorSheet from "components/BlockVendorSheet/BlockVendorSheet"
import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import Notice from "components/Notice/Notice"
import PreferVendorSheet from "components/PreferVendorSheet/PreferVendorSheet"
import Row from "components/Row/Row"
import Screen from "components/Screen/Screen"
import Section from "components/Section/Section"
import StatTile from "components/StatTile/StatTile"
import TextButton from "components/TextButton/TextButton"
import { useExternalLinks } from "hooks/useExternalLinks"
import { useGroupNames } from "hooks/useGroupNames"
import { useItemSheet } from "hooks/useItemSheet"
import Ban from "lucide-react-native/icons/ban"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import { useDeletePreference } from "screens/myVendors/useDeletePreference"
import {
  findBlock,
  isPreferred,
  type OrganisationVendor,
} from "services/api/vendorPreferences"
import { formatNumber } from "utils/numberFormat"
import PreferenceRow from "../PreferenceRow/PreferenceRow"

type Props = { vendor: OrganisationVendor; onRefresh: () => unknown }

export default function VendorProfile({ vendor, onRefresh }: Props) {
  const { t } = useTranslation("myVendors")
  const { callPhone } = useExternalLinks()
  const { formatGroups } = useGroupNames()
  const preferSheet = useItemSheet<OrganisationVendor>()
  const blockSheet = useItemSheet<OrganisationVendor>()
  const { name, phone, ownRating } = vendor
  const deletePreference = useDeletePreference(name)
  const block = findBlock(vendor)

  const primaryButton = block
    ? {
        label: t("allow.action"),
        isLoading: deletePreference.isPending,
        onPress: () => deletePreference.mutate(block),
      }
    : {
        label: t(isPreferred(vendor) ? "prefer.another" : "prefer.action"),
        onPress: () => preferSheet.open(vendor),
      }
  const callButton = (
    <IconButton
      icon={Phone}
      label={t("call", { vendor: name })}
      onPress={() => callPhone(phone)}
    />
  )

  return (
    <Screen
      header={<Header title={name} trailing={phone ? callButton : undefined} />}
      footer={
        (block || vendor.active) && (
          <ActionFooter isOnlineOnly primary={primaryButton} />
        )
      }
      onRefresh={onRefresh}
    >
      {block && (
        <Notice tone="neutral" icon={Ban} message={t("profile.blocked")} />
      )}
      {!vendor.active && (
        <Notice
          tone="warning"
          title={t("archived")}
          message={t("profile.archivedMessage")}
        />
      )}
      <Row isWrapping align="stretch">
        <StatTile
          label={t("profile.jobCount")}
          value={formatNumber(vendor.jobCount)}
        />
        <StatTile
          label={t("profile.rating")}
          value={ownRating === null ? "–" : formatNumber(ownRating, 1)}
        />
      </Row>
      {isPreferred(vendor) && (
        <Section title={t("profile.preferences")}>
          {vendor.preferences.map((preference) => (
            <PreferenceRow
              key={preference.id}
              preference={preference}
              vendorName={name}
            />
          ))}
        </Section>
      )}
      <Section title={t("profile.groups")}>
        <AppText>{formatGroups(vendor.categoryGroups)}</AppText>
      </Section>
      {!block && vendor.active && (
        <TextButton
          isCentered
          icon={Ban}
          label={t("block.action")}
          onPress={() => blockSheet.open(vendor)}
        />
      )}
      {preferSheet.item && (
        <PreferVendorSheet {...preferSheet.sheetProps} vendor={vendor} />
      )}
      {blockSheet.item && (
        <BlockVendorSheet {...blockSheet.sheetProps} vendor={vendor} />
      )}
    </Screen>
  )
}
