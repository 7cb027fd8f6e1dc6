import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { renderHook } from "@testing-library/react-native"
import { SafeAreaInsetsContext } from "react-native-safe-area-context"
import { spacing } from "styles/theme"
import { useBottomPadding } from "../useBottomPadding"

function getPadding({ bottomInset, tabBarHeight }) {
  const { result } = renderHook(useBottomPadding, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ bottom: bottomInset }}>
        <BottomTabBarHeightContext value={tabBarHeight}>
          {children}
        </BottomTabBarHeightContext>
      </SafeAreaInsetsContext>
    ),
  })
  return result.current
}

test("the padding clears the home indicator", () => {
  expect(getPadding({ bottomInset: 34 })).toBe(34)
})

test("a phone without a bottom inset keeps the minimum padding", () => {
  expect(getPadding({ bottomInset: 0 })).toBe(spacing.md)
})

test("the inset is not added again above a tab bar", () => {
  expect(getPadding({ bottomInset: 34, tabBarHeight: 83 })).toBe(spacing.md)
})
