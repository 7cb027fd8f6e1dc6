import Card from "components/Card/Card"
import Section from "components/Section/Section"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { formatMoney } from "utils/numberFormat"
import TaskRow from "../TaskRow/TaskRow"
import styles from "./styles"
import { listTasks, type Task } from "./tasks"

type Props = {
  groups: Schemas["JobGroup"][]
  locationId?: string
}

export default function TaskList({ groups, locationId }: Props) {
  const { t } = useTranslation("restaurant")
  const navigation = useRootNavigation()
  const tasks = listTasks(groups)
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
    } else if (task.name === "approveInvoice") {
      navigation.navigate("InvoiceApproval", { locationId })
    } else if (task.name === "payInvoice") {
      navigation.navigate("Tabs", {
        screen: "Payments",
        params: { segment: "toPay" },
      })
    } else {
      navigation.navigate("FilteredJobs", {
        title: getLabel(task),
        filters: {
          nextStep: task.nextSteps,
          isWaitingForMe: true,
          locationId,
          ordering: "urgent",
        },
      })
    }
  }

  return (
    <Section title={t("home.waiting")} gap="sm">
      <Card style={styles.card}>
        {tasks.map((task) => (
          <TaskRow
            key={task.name}
            count={task.jobCount}
            label={getLabel(task)}
            caption={getCaption(task)}
            onPress={() => handlePress(task)}
          />
        ))}
      </Card>
    </Section>
  )
}
