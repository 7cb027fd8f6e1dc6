import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Icon from "components/Icon/Icon"
import Row from "components/Row/Row"
import Section from "components/Section/Section"
import { useIsLargeText } from "hooks/useIsLargeText"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { formatMoney } from "utils/numberFormat"
import styles from "./styles"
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

  return (
    <Section title={t("home.waiting")}>
      <Row isWrapping align="stretch" gap="md">
        {tasks.map((task) => (
          <Card
            key={task.name}
            tone="accent"
            onPress={() => handlePress(task)}
            style={[styles.tile, isLargeText && styles.wideTile]}
          >
            <Row justify="space-between">
              <AppText variant="amount" color="accent">
                {task.jobCount}
              </AppText>
              <Icon icon={ChevronRight} size={18} color="secondary" />
            </Row>
            <AppText variant="label">{getLabel(task)}</AppText>
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {getCaption(task)}
            </AppText>
          </Card>
        ))}
      </Row>
    </Section>
  )
}
