import { screen, waitFor } from "@testing-library/react-native"
import en from "locales/en"
import { advanceJob, buildLines, createJob } from "test/api/jobs"
import { shiftJobTime } from "test/api/timeShift"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { openJob, postAsVendor } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { fetchJob, openJobRoute } from "test/vendorSteps"

const NUMBER_LABEL = en.pricing.editor.number

async function createNumberedInvoice(invoiceNumber) {
  const scenario = await createJob({ stage: "completed" })
  await postAsVendor(scenario, "invoice", {
    lines: buildLines("500.00"),
    invoiceNumber,
  })
  return { ...scenario, job: await fetchJob(scenario), stage: "invoiced" }
}

/** Creates a completed job whose vendor has already sent the invoice NR-2207. */
async function createSecondJob() {
  const { vendor, vendorUser } = await createNumberedInvoice("NR-2207")
  return createJob({ stage: "completed", vendor: { vendor, vendorUser } })
}

async function attachPdf({ device }) {
  device.files.pickDocument.mockResolvedValue(
    device.createFile("invoice.pdf", "application/pdf", "%PDF-1.4\n%%EOF")
  )
  await pressText("Attach your own PDF")
  await screen.findByText("invoice.pdf")
}

async function sendInvoice(scenario) {
  await pressText(/^Send invoice ·/)
  await waitFor(() =>
    expect(screen.queryAllByLabelText(NUMBER_LABEL).length).toBe(0)
  )
  return (await fetchJob(scenario)).invoices
}

describe("the invoice number", () => {
  test("is optional", async () => {
    const scenario = await createJob({ stage: "completed" })
    await openJobRoute(scenario, "InvoiceEditor")

    const [invoice] = await sendInvoice(scenario)

    expect(invoice.invoiceNumber).toBe(`PL-${scenario.job.jobNumber}`)
  })

  test("follows the vendor's last one", async () => {
    const scenario = await createSecondJob()
    await openJobRoute(scenario, "InvoiceEditor")
    await screen.findByDisplayValue("NR-2208")

    const [invoice] = await sendInvoice(scenario)

    expect(invoice.invoiceNumber).toBe("NR-2208")
  })

  test("is repeated after a lost response", async () => {
    const scenario = await createSecondJob()
    await openJobRoute(scenario, "InvoiceEditor")
    await screen.findByDisplayValue("NR-2208")
    network.loseNextResponse(/^POST .*\/invoice$/)
    await pressText(/^Send invoice ·/)
    await screen.findByText(en.errors.network)

    expect(await sendInvoice(scenario)).toMatchObject([
      { invoiceNumber: "NR-2208" },
    ])
  })

  test("of a revision is that of the revised invoice", async () => {
    await openJobRoute(await createNumberedInvoice("NR-2207"), "InvoiceEditor")

    expect(await screen.findByLabelText(NUMBER_LABEL)).toHaveDisplayValue(
      "NR-2207"
    )
  })

  test("shows under its field that it is taken", async () => {
    await openJobRoute(await createSecondJob(), "InvoiceEditor")

    await fillFields({ [NUMBER_LABEL]: "nr-2207" })
    await pressText(/^Send invoice ·/)

    // The other match is the toast.
    await waitFor(() =>
      expect(
        screen.queryAllByText(/already used this invoice number/).length
      ).toBe(2)
    )
  })

  test("is on the receipt", async () => {
    const { job, approver } = await advanceJob(
      await createNumberedInvoice("NR-2207"),
      "paid"
    )

    await renderApp({
      account: approver,
      route: "Receipt",
      params: { invoiceId: job.invoices[0].id },
    })

    expect(await screen.findByText("NR-2207")).toBeOnTheScreen()
  })
})

describe("the vendor's PDF", () => {
  test("survives a restart in the draft, with the number", async () => {
    const scenario = await createJob({ stage: "completed" })
    const app = await openJobRoute(scenario, "InvoiceEditor")
    await fillFields({ [NUMBER_LABEL]: "A-7" })
    await attachPdf(app)

    await app.restart()
    app.navigate("InvoiceEditor", { jobId: scenario.job.id })

    expect(await sendInvoice(scenario)).toMatchObject([
      { invoiceNumber: "A-7", document: { kind: "document" } },
    ])
  })

  async function sendInvoiceWithPdf() {
    const scenario = await createJob({ stage: "completed" })
    const app = await openJobRoute(scenario, "InvoiceEditor")
    await attachPdf(app)
    const [{ document: pdf }] = await sendInvoice(scenario)
    return { scenario, app, pdf }
  }

  test("stays on a revision", async () => {
    const { scenario, app, pdf } = await sendInvoiceWithPdf()
    app.navigate("InvoiceEditor", { jobId: scenario.job.id })

    const invoices = await sendInvoice(scenario)

    expect(invoices.map((invoice) => invoice.document.id)).toEqual([
      pdf.id,
      pdf.id,
    ])
  })

  test("can be removed from a revision", async () => {
    const { scenario, app } = await sendInvoiceWithPdf()
    app.navigate("InvoiceEditor", { jobId: scenario.job.id })

    await pressLabel("Remove PDF")
    const [revision] = await sendInvoice(scenario)

    expect(revision.document).toBeNull()
  })

  test("opens from the Invoice tab", async () => {
    const { scenario, app, pdf } = await sendInvoiceWithPdf()
    app.navigate("JobDetail", { jobId: scenario.job.id, tab: "invoice" })

    await pressText("Open your PDF")

    expect(app.device.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(pdf.id)
    )
  })
})

describe("an invoice past its due date", () => {
  async function openOldInvoice(stage) {
    const scenario = await createJob({ stage })
    await shiftJobTime(scenario.job.id, 34 * 24)
    await openJob(scenario, scenario.approver)
    await screen.findByText("Invoice number")
  }

  test("is overdue while it is unpaid", async () => {
    await openOldInvoice("invoice_approved")

    expect(screen.getByText(/\d{4} · \d days overdue/)).toBeOnTheScreen()
  })

  test("is not overdue once it is paid", async () => {
    await openOldInvoice("paid")

    expect(screen.queryByText(/overdue/)).toBeNull()
  })
})
