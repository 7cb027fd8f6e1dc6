import { createFakeDevice } from "test/fakeDevice"
import { requestPushPermission } from "../push"

test("push permission is requested only once", async () => {
  const device = createFakeDevice()

  await requestPushPermission(device)
  await requestPushPermission(device)

  expect(device.permissions.requestPermission.mock.calls).toEqual([
    ["notifications"],
  ])
})

test("a build without a push provider requests no permission", async () => {
  const device = createFakeDevice()
  device.push.getToken.mockResolvedValue(null)

  await requestPushPermission(device)

  expect(device.permissions.requestPermission).not.toHaveBeenCalled()
})
