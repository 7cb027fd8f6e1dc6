import AccountDeletionScreen from "./AccountDeletionScreen/AccountDeletionScreen"
import EmailAddressScreen from "./EmailAddressScreen/EmailAddressScreen"
import EquipmentFormScreen from "./EquipmentFormScreen/EquipmentFormScreen"
import LocationDetailScreen from "./LocationDetailScreen/LocationDetailScreen"
import LocationFormScreen from "./LocationFormScreen/LocationFormScreen"
import LocationImportScreen from "./LocationImportScreen/LocationImportScreen"
import LocationsScreen from "./LocationsScreen/LocationsScreen"
import OrganisationScreen from "./OrganisationScreen/OrganisationScreen"
import PasswordScreen from "./PasswordScreen/PasswordScreen"
import ProfileScreen from "./ProfileScreen/ProfileScreen"
import TeamScreen from "./TeamScreen/TeamScreen"
import UnverifiedUsersScreen from "./UnverifiedUsersScreen/UnverifiedUsersScreen"

export type AccountParamList = {
  AccountDeletion: undefined
  EmailAddress: undefined
  EquipmentForm: { locationId: string; equipmentId?: string }
  LocationDetail: { locationId: string }
  LocationForm: { locationId?: string } | undefined
  LocationImport: { orgId: string; orgName: string } | undefined
  Locations: undefined
  Organisation: undefined
  Password: undefined
  Profile: undefined
  Team: undefined
  UnverifiedUsers: undefined
}

export const accountScreens = {
  AccountDeletion: AccountDeletionScreen,
  EmailAddress: EmailAddressScreen,
  EquipmentForm: EquipmentFormScreen,
  LocationDetail: LocationDetailScreen,
  LocationForm: LocationFormScreen,
  LocationImport: LocationImportScreen,
  Locations: LocationsScreen,
  Organisation: OrganisationScreen,
  Password: PasswordScreen,
  Profile: ProfileScreen,
  Team: TeamScreen,
  UnverifiedUsers: UnverifiedUsersScreen,
}
