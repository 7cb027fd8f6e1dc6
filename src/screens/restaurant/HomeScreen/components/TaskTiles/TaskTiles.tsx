import Row from "components/Row/Row"
import Section from "components/Section/Section"
import { useIsLargeText } from "hooks/useIsLargeText"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatMoney } from "utils/numberFormat"
import TaskTile from "../TaskTile/TaskTile"
import { listTasks, type Task } from "./tasks"

type Props = {
  groups: Schemas["JobGroup"][]
  locationId?: string
}

export default function TaskTiles({ groups, locationId }: Props) {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const isLargeText = useIsLargeText()
  const tasks = listTasks(groups, useCurrentUser().role)
  if (tasks.length === 0) return null

  function getLabel(task: Task): string {
    return t(`home.tasks.${task.name}`, { count: task.jobCount })
  }

  function getCaption({ total, firstJob, jobCount }: Task): string {
    if (total) return formatMoney(total, firstJob.currency)
    const jobName = firstJob.equipmentLabel ?? firstJob.categoryName
    return jobCount === 1 ? jobName : `${jobName} +${jobCount - 1}`
  }

  function handlePress(task: Task) {
    if (task.jobCount === 1) {
      navigation.navigate("JobDetail", { jobId: task.firstJob.id })
    } else if (task.name === "payInvoice") {
      navigation.navigate("Tabs", {
        screen: "Payments",
        params: { segment: "toPay" },
      })
    } else {
      navigation.navigate("FilteredJobs", {
        title: getLabel(task),
        filters: { nextStep: task.nextSteps, locationId, ordering: "urgent" },
      })
    }
  }

  function renderTile(task: Task, isCompact: boolean) {
    return (
      <TaskTile
        key={task.name}
        count={task.jobCount}
        label={getLabel(task)}
        caption={getCaption(task)}
        isCompact={isCompact}
        onPress={() => handlePress(task)}
      />
    )
  }

  const largeTileCount = isLargeText ? 1 : 2
  return (
    <Section title={t("home.waiting")} gap="sm">
      <Row align="stretch">
        {tasks.slice(0, largeTileCount).map((task) => renderTile(task, false))}
      </Row>
      {tasks.slice(largeTileCount).map((task) => renderTile(task, true))}
    </Section>
  )
}
