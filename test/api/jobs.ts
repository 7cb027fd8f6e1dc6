import { randomUUID } from "node:crypto"
import { addHours } from "date-fns/addHours"
import type { Schemas } from "services/api/types"
import { type Account, signInAsRole } from "./accounts"
import { addCard } from "./cards"
import { getCategory } from "./categories"
import { createRestaurant, type Restaurant } from "./restaurants"
import { createVendor, type VendorWithUser } from "./vendors"

type Job = Schemas["JobDetail"]

/** Every status, plus the sub-states that differ in `nextStep`. */
export type JobStage =
  Job["status"] | "accepted" | "slots_proposed" | "work_finished"

export type JobScenario = Restaurant &
  VendorWithUser & {
    coordinator: Account
    /** The job as the last action returned it. */
    job: Job
    stage: JobStage
    quoteTotal: string
    invoiceTotal: string
  }

type JobOptions = {
  stage?: JobStage
  restaurant?: Restaurant
  vendor?: VendorWithUser
  categorySlug?: string
  quoteTotal?: string
  invoiceTotal?: string
  /** Overrides fields of the body of `POST /jobs`. */
  request?: object
}

type Step = {
  from: JobStage
  actor: "approver" | "coordinator" | "vendorUser"
  getPath(job: Job): string
  buildBody?(scenario: JobScenario, finalStage: JobStage): object
}

/** Returns lines for a quote or invoice that add up to `total` before tax. */
export function buildLines(total: string): object[] {
  return [
    {
      kind: "parts",
      description: "Drain assembly",
      qty: "1",
      unitPrice: total,
    },
  ]
}

export function buildSlot(start: Date): { start: Date; end: Date } {
  return { start, end: addHours(start, 3) }
}

/** Tomorrow morning in New York if `finalStage` precedes the visit, else in 15 minutes. */
function getVisitStart(finalStage: JobStage): Date {
  if (finalStage !== "slots_proposed" && finalStage !== "scheduled") {
    return addHours(new Date(), 0.25)
  }
  const start = addHours(new Date(), 24)
  start.setUTCHours(14, 0, 0, 0)
  return start
}

const STEP_TO_STAGE: Record<Exclude<JobStage, "submitted">, Step> = {
  assigned: {
    from: "submitted",
    actor: "coordinator",
    getPath: () => "assignment",
    buildBody: ({ vendor }) => ({ vendorId: vendor.id }),
  },
  accepted: {
    from: "assigned",
    actor: "vendorUser",
    getPath: () => "assignment/decision",
    buildBody: () => ({ decision: "accept" }),
  },
  quoted: {
    from: "accepted",
    actor: "vendorUser",
    getPath: () => "quote",
    buildBody: ({ quoteTotal }) => ({ lines: buildLines(quoteTotal) }),
  },
  quote_approved: {
    from: "quoted",
    actor: "approver",
    getPath: () => "quote/decision",
    buildBody: ({ job }) => ({
      quoteId: job.quotes[0]?.id,
      decision: "approve",
    }),
  },
  slots_proposed: {
    from: "quote_approved",
    actor: "vendorUser",
    getPath: () => "appointments",
    buildBody: (_scenario, finalStage) => ({
      slots: [buildSlot(getVisitStart(finalStage))],
    }),
  },
  scheduled: {
    from: "slots_proposed",
    actor: "approver",
    getPath: (job) => `appointments/${job.appointments[0]?.id}/confirmation`,
  },
  in_progress: {
    from: "scheduled",
    actor: "vendorUser",
    getPath: () => "visit/start",
  },
  work_finished: {
    from: "in_progress",
    actor: "vendorUser",
    getPath: () => "visit/finish",
    buildBody: () => ({
      note: "Replaced the drain assembly.",
      isWorkFinished: true,
    }),
  },
  completed: {
    from: "work_finished",
    actor: "approver",
    getPath: () => "completion/decision",
    buildBody: () => ({ decision: "confirm" }),
  },
  invoiced: {
    from: "completed",
    actor: "vendorUser",
    getPath: () => "invoice",
    buildBody: ({ invoiceTotal }) => ({ lines: buildLines(invoiceTotal) }),
  },
  invoice_approved: {
    from: "invoiced",
    actor: "approver",
    getPath: () => "invoice/decision",
    buildBody: ({ job }) => ({
      invoiceId: job.invoices[0]?.id,
      decision: "approve",
      ...(job.invoices[0]?.isFlagged && { note: "Agreed by phone." }),
    }),
  },
  paid: {
    from: "invoice_approved",
    actor: "approver",
    getPath: () => "payment",
    buildBody: async ({ job, approver }) => ({
      invoiceId: job.invoices[0]?.id,
      cardId: (await addCard(approver)).id,
      idempotencyKey: randomUUID(),
    }),
  },
  disputed: {
    from: "invoiced",
    actor: "approver",
    getPath: () => "invoice/decision",
    buildBody: ({ job }) => ({
      invoiceId: job.invoices[0]?.id,
      decision: "dispute",
      note: "The part was under warranty.",
    }),
  },
  cancelled: {
    from: "submitted",
    actor: "approver",
    getPath: () => "cancellation",
    buildBody: () => ({ reason: "We fixed it ourselves." }),
  },
}

async function applySteps(
  scenario: JobScenario,
  stage: JobStage,
  finalStage: JobStage
): Promise<JobScenario> {
  if (stage === scenario.stage) return scenario
  if (stage === "submitted") {
    throw new Error(
      `No transition path from ${scenario.stage} to ${finalStage}`
    )
  }
  const step = STEP_TO_STAGE[stage]
  const previous = await applySteps(scenario, step.from, finalStage)
  // A quote within the approval limit is already approved.
  if (previous.job.status === stage) return { ...previous, stage }

  const job = await previous[step.actor].api.post<Job>(
    `/jobs/${previous.job.id}/${step.getPath(previous.job)}`,
    await step.buildBody?.(previous, finalStage)
  )
  return { ...previous, job, stage }
}

/** Advances the job from `scenario.stage` to `stage`, and resolves to the new scenario. */
export function advanceJob(
  scenario: JobScenario,
  stage: JobStage
): Promise<JobScenario> {
  return applySteps(scenario, stage, stage)
}

/** Creates a job at `stage`, by default with a new organisation and a new vendor. */
export async function createJob(
  options: JobOptions = {}
): Promise<JobScenario> {
  const {
    stage = "submitted",
    categorySlug,
    quoteTotal = "500.00",
    invoiceTotal = quoteTotal,
  } = options
  const [restaurant, vendor, coordinator, category] = await Promise.all([
    options.restaurant ?? createRestaurant(),
    options.vendor ?? createVendor({ categorySlug }),
    signInAsRole("coordinator"),
    getCategory(categorySlug),
  ])
  const { approver, requester, location } = restaurant
  const job = await requester.api.post<Job>("/jobs", {
    locationId: location.id,
    categoryId: category.id,
    description: "The prep sink drain is leaking onto the floor.",
    urgency: "within_48h",
    ...options.request,
  })
  const submitted: JobScenario = {
    ...vendor,
    approver,
    requester,
    location,
    coordinator,
    job,
    stage: "submitted",
    quoteTotal,
    invoiceTotal,
  }
  return advanceJob(submitted, stage)
}
