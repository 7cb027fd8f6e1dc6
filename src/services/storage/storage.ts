import { createMMKV } from "react-native-mmkv"

/** Everything that the app keeps on the device, except tokens and files. */
export const storage = createMMKV({ id: "pilotlight" })

export function readJson<Value>(key: string): Value | undefined {
  const json = storage.getString(key)
  return json === undefined ? undefined : (JSON.parse(json) as Value)
}

export function writeJson(key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value))
}
