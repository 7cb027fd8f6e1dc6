import WelcomeScreen from "./WelcomeScreen/WelcomeScreen"

export type AuthParamList = {
  Welcome: undefined
}

export const authScreens = {
  Welcome: WelcomeScreen,
}
