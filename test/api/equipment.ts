import type { Schemas } from "services/api/types"
import { getCategory } from "./categories"
import { createJob, type JobScenario, type JobStage } from "./jobs"
import {
  createEquipment,
  createRestaurant,
  type Restaurant,
} from "./restaurants"

const CATEGORY_SLUG = "fryer-repair"

type FryerScenario = Restaurant & {
  equipment: Schemas["Equipment"]
  /** The content of the QR code on the equipment's label. */
  labelLink: string
}

/** Creates an organisation with a fryer that is past half its service life. */
export async function createFryer(
  fields: Partial<Schemas["NewEquipmentInputRequest"]> = {}
): Promise<FryerScenario> {
  const restaurant = await createRestaurant()
  const equipment = await createEquipment(restaurant, {
    label: "Left fryer",
    categoryId: (await getCategory(CATEGORY_SLUG)).id,
    area: "Hot line",
    make: "Hotside",
    model: "GF-45",
    serial: "G18-004471",
    installedOn: "2018-06-01",
    replacementCost: "3000.00",
    ...fields,
  })
  const labelLink = `pilotlight://equipment/${equipment.id}/request`
  return { ...restaurant, equipment, labelLink }
}

/** Creates a job at `stage` for `fryer`, with a new vendor. */
export function createFryerJob(
  fryer: FryerScenario,
  stage: JobStage,
  quoteTotal?: string
): Promise<JobScenario> {
  return createJob({
    restaurant: fryer,
    categorySlug: CATEGORY_SLUG,
    stage,
    quoteTotal,
    request: {
      equipmentId: fryer.equipment.id,
      description: "Pilot will not stay lit.",
    },
  })
}
