import type { Schemas } from "services/api/types"

type Appointment = Schemas["Appointment"]

export function findAppointment(
  job: { appointments: Appointment[] },
  stage: Appointment["stage"]
): Appointment | undefined {
  return job.appointments.find((appointment) => appointment.stage === stage)
}
