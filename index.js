import App from "App"
import { AppRegistry } from "react-native"
import { nativeServices } from "services/device/nativeServices"
import { name as appName } from "./app.json"

function Root() {
  return <App services={nativeServices} />
}

AppRegistry.registerComponent(appName, () => Root)
