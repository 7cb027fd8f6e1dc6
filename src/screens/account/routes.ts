import AccountDeletionScreen from "./AccountDeletionScreen/AccountDeletionScreen"
import ChangeLogScreen from "./ChangeLogScreen/ChangeLogScreen"
import EmailAddressScreen from "./EmailAddressScreen/EmailAddressScreen"
import EmergencyLimitScreen from "./EmergencyLimitScreen/EmergencyLimitScreen"
import EquipmentFormScreen from "./EquipmentFormScreen/EquipmentFormScreen"
import InviteScreen from "./InviteScreen/InviteScreen"
import LocationDetailScreen from "./LocationDetailScreen/LocationDetailScreen"
import LocationFormScreen from "./LocationFormScreen/LocationFormScreen"
import LocationImportScreen from "./LocationImportScreen/LocationImportScreen"
import LocationsScreen from "./LocationsScreen/LocationsScreen"
import MemberScreen from "./MemberScreen/MemberScreen"
import OrganisationScreen from "./OrganisationScreen/OrganisationScreen"
import PasswordScreen from "./PasswordScreen/PasswordScreen"
import ProfileScreen from "./ProfileScreen/ProfileScreen"
import TeamScreen from "./TeamScreen/TeamScreen"
import UnverifiedUsersScreen from "./UnverifiedUsersScreen/UnverifiedUsersScreen"
import VendorTeamScreen from "./VendorTeamScreen/VendorTeamScreen"

export type AccountParamList = {
  AccountDeletion: undefined
  ChangeLog: undefined
  EmailAddress: undefined
  EmergencyLimit: undefined
  EquipmentForm: { locationId: string; equipmentId?: string }
  Invite: undefined
  LocationDetail: { locationId: string }
  LocationForm: { locationId?: string } | undefined
  LocationImport: { orgId: string; orgName: string } | undefined
  Locations: undefined
  Member: { memberId: string }
  Organisation: undefined
  Password: undefined
  Profile: { isPhoneFocused: boolean } | undefined
  Team: undefined
  UnverifiedUsers: undefined
  VendorTeam: undefined
}

export const accountScreens = {
  AccountDeletion: AccountDeletionScreen,
  ChangeLog: ChangeLogScreen,
  EmailAddress: EmailAddressScreen,
  EmergencyLimit: EmergencyLimitScreen,
  EquipmentForm: EquipmentFormScreen,
  Invite: InviteScreen,
  LocationDetail: LocationDetailScreen,
  LocationForm: LocationFormScreen,
  LocationImport: LocationImportScreen,
  Locations: LocationsScreen,
  Member: MemberScreen,
  Organisation: OrganisationScreen,
  Password: PasswordScreen,
  Profile: ProfileScreen,
  Team: TeamScreen,
  UnverifiedUsers: UnverifiedUsersScreen,
  VendorTeam: VendorTeamScreen,
}
