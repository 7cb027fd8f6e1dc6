import ForgotPasswordScreen from "./ForgotPasswordScreen/ForgotPasswordScreen"
import JoinByInviteScreen from "./JoinByInviteScreen/JoinByInviteScreen"
import ResetPasswordScreen from "./ResetPasswordScreen/ResetPasswordScreen"
import SavedReportsScreen from "./SavedReportsScreen/SavedReportsScreen"
import SignInScreen from "./SignInScreen/SignInScreen"
import SignUpScreen from "./SignUpScreen/SignUpScreen"
import WelcomeScreen from "./WelcomeScreen/WelcomeScreen"

export type AuthParamList = {
  Welcome: undefined
  SignIn: undefined
  SignUp: undefined
  JoinByInvite: { code?: string; email?: string } | undefined
  ForgotPassword: { email: string }
  ResetPassword: { email: string }
  SavedReports: undefined
}

export const authScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  JoinByInvite: JoinByInviteScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  SavedReports: SavedReportsScreen,
}
