import Big from "big.js"
import type { JobSummary } from "services/api/jobs"
import type { Schemas } from "services/api/types"

const TASK_KINDS = [
  {
    name: "approveQuote",
    nextSteps: ["approve_quote", "approve_change_order"],
    hasAmount: true,
  },
  { name: "approveInvoice", nextSteps: ["approve_invoice"], hasAmount: true },
  { name: "payInvoice", nextSteps: ["pay_invoice"], hasAmount: true },
  { name: "confirmSlot", nextSteps: ["confirm_slot"], hasAmount: false },
  {
    name: "confirmCompletion",
    nextSteps: ["confirm_completion"],
    hasAmount: false,
  },
] as const

export type Task = {
  name: (typeof TASK_KINDS)[number]["name"]
  nextSteps: Schemas["NextStep"][]
  jobCount: number
  /** Null for a task without an amount. */
  total: string | null
  firstJob: JobSummary
}

/** Returns the tasks in `groups` that the user can act on. */
export function listTasks(groups: Schemas["JobGroup"][]): Task[] {
  return TASK_KINDS.flatMap(({ name, hasAmount, ...kind }) => {
    const nextSteps: Task["nextSteps"] = [...kind.nextSteps]
    const taskGroups = groups.filter(
      (group) => group.isWaitingForMe && nextSteps.includes(group.nextStep)
    )
    const firstJob = taskGroups[0]?.jobs[0]
    if (!firstJob) return []

    const jobCount = taskGroups.reduce((sum, group) => sum + group.jobCount, 0)
    const total = taskGroups
      .reduce((sum, group) => sum.plus(group.total), Big(0))
      .toFixed(2)
    return {
      name,
      nextSteps,
      jobCount,
      total: hasAmount ? total : null,
      firstJob,
    }
  })
}
