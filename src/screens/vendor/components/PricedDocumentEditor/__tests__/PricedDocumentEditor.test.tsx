import { screen, waitFor } from "@testing-library/react-native"
import ToastHost from "components/ToastHost/ToastHost"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { renderComponent } from "test/renderComponent"
import PricedDocumentEditor from "../PricedDocumentEditor"
import LineRow from "../components/LineRow/LineRow"

jest.mock("../components/LineRow/LineRow", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../components/LineRow/LineRow").default),
}))

const JOB = {
  jobNumber: 1042,
  category: { name: "Walk-in cooler repair" },
  currency: "USD",
  quotes: [],
  invoices: [],
  taxRate: "0.10000",
  isLabourTaxed: true,
  rateCard: {
    hourlyRate: "110.00",
    afterHoursRate: "165.00",
    tripFee: "75.00",
  },
}
const LABOUR = {
  kind: "labour",
  description: "Replace the motor",
  qty: "2.00",
  unitPrice: "110.00",
  isAfterHours: false,
}
const PART = {
  ...LABOUR,
  kind: "parts",
  description: "Fan motor",
  qty: "1.00",
  unitPrice: "80.00",
}

function renderEditor(initialLines) {
  const mutate = jest.fn()
  renderComponent(
    <>
      <PricedDocumentEditor
        job={JOB}
        title="New quote"
        draftKey="quote"
        initialLines={initialLines}
        mutation={{ mutate }}
        getSendLabel={(amount) => `Send ${amount}`}
        renderTotalNotice={() => null}
      />
      <ToastHost />
    </>
  )
  return mutate
}

test("a keystroke in a 50-line editor renders no other line", async () => {
  renderEditor([LABOUR, ...Array(49).fill(PART)])
  expect(await screen.findAllByText("Fan motor")).toHaveLength(49)
  LineRow.mockClear()

  await fillFields({ Hours: "3" })

  expect(screen.getByText("Send $4,675.00")).toBeOnTheScreen()
  expect(LineRow).not.toHaveBeenCalled()
})

test("typed decimal commas are sent as decimal strings", async () => {
  const mutate = renderEditor([LABOUR])

  await fillFields({ Hours: "1,5", "Rate (agreed $110)": "95,50" })
  await pressText("Send $157.58")

  await waitFor(() => expect(mutate).toHaveBeenCalled())
  expect(mutate.mock.calls[0][0].lines).toEqual([
    { ...LABOUR, qty: "1.50", unitPrice: "95.50" },
  ])
})

test("After hours switches to the card's after-hours rate", async () => {
  renderEditor([LABOUR])

  await pressText("After hours")

  expect(screen.getByLabelText("Rate (agreed $165)")).toHaveDisplayValue(
    "165.00"
  )
})

test("a rate above the card shows the difference", async () => {
  renderEditor([LABOUR])

  await fillFields({ "Rate (agreed $110)": "125" })

  expect(screen.getByText("$15.00 above the agreed rate")).toBeOnTheScreen()
})

test("a line keeps its edits when another is opened", async () => {
  renderEditor([LABOUR, PART])

  await fillFields({ Hours: "3" })
  await pressText("Fan motor")

  expect(
    screen.getByText("Labor · 3 h × $110.00 · Agreed rate")
  ).toBeOnTheScreen()
})

test("Send opens the first incomplete line instead of sending", async () => {
  const mutate = renderEditor([LABOUR])
  await pressLabel("Add line: Parts")
  await pressText("Replace the motor")

  await pressText("Send $242.00")

  expect(await screen.findAllByText("Fill this in.")).toHaveLength(2)
  expect(mutate).not.toHaveBeenCalled()
})

test("a removed line can be restored", async () => {
  renderEditor([LABOUR, PART])
  await pressLabel("Remove line")
  await screen.findByText("Send $88.00")

  await pressText("Undo")

  expect(await screen.findByText("Send $330.00")).toBeOnTheScreen()
})

test("a discount is sent as an other line with a negative price", async () => {
  const mutate = renderEditor([LABOUR])

  await pressText("Add discount")
  await fillFields({ "Amount to take off": "20" })
  await pressText("Send $220.00")

  await waitFor(() => expect(mutate).toHaveBeenCalled())
  expect(mutate.mock.calls[0][0].lines[1]).toMatchObject({
    kind: "other",
    description: "Discount",
    unitPrice: "-20.00",
  })
})

test("a copied discount with a quantity shows that quantity", async () => {
  renderEditor([
    { ...PART, kind: "other", qty: "2.00", unitPrice: "-5.00" },
    PART,
  ])

  expect(await screen.findByLabelText("Quantity")).toHaveDisplayValue("2")
})

test("a discount above the other lines cannot be sent", async () => {
  renderEditor([LABOUR])

  await pressText("Add discount")
  await fillFields({ "Amount to take off": "220.01" })

  expect(screen.getByText(/discount can't be more than/)).toBeOnTheScreen()
  expect(screen.getByLabelText(/^Send/)).toBeDisabled()
})

test("a total above the maximum names the maximum", async () => {
  renderEditor([PART])

  await fillFields({ "Price each": "999,999,999.99" })

  expect(
    screen.getByText("The total can't be more than $999,999,999.99.")
  ).toBeOnTheScreen()
})
