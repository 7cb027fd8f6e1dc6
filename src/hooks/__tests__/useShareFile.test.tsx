import { screen, userEvent } from "@testing-library/react-native"
import Button from "components/Button/Button"
import { renderComponent } from "test/renderComponent"
import { useShareFile } from "../useShareFile"

function ShareButton({ fileName }) {
  const share = useShareFile({
    format: "pdf",
    getFileName: () => fileName,
    fetchContent: async () => new Blob(["%PDF"]),
  })
  const label = share.isSuccess ? "Shared" : "Share"
  return <Button label={label} onPress={() => share.mutate()} />
}

async function getSharedName(fileName) {
  const { device } = renderComponent(<ShareButton fileName={fileName} />)
  await userEvent.press(screen.getByText("Share"))
  await screen.findByText("Shared")
  return device.sharing.shareFile.mock.lastCall[0].name
}

test("reserved characters in a file name become hyphens", async () => {
  expect(await getSharedName("5th / Main #2")).toBe("5th-Main-2.pdf")
})

test("a long file name is truncated to the file system's limit", async () => {
  const name = await getSharedName("🍕".repeat(120))

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
})
