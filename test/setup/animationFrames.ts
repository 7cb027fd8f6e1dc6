// FlashList updates its state in an animation frame, at a time that no test
// controls. Like every other simulated event, the frame runs inside act().
import { act } from "@testing-library/react-native"

declare const IS_REACT_ACT_ENVIRONMENT: boolean

const requestPresetFrame = globalThis.requestAnimationFrame

globalThis.requestAnimationFrame = (callback) =>
  requestPresetFrame((time) => {
    if (IS_REACT_ACT_ENVIRONMENT) act(() => callback(time))
    else callback(time)
  })
