import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"

type Appointment = Schemas["Appointment"]

export function findAppointment(
  job: JobDetail,
  stage: Appointment["stage"]
): Appointment | undefined {
  return job.appointments.find((appointment) => appointment.stage === stage)
}
