import CallOutSheet from "components/CallOutSheet/CallOutSheet"
import RejectJobSheet from "components/RejectJobSheet/RejectJobSheet"
import { useAcceptJob } from "hooks/useAcceptJob"
import { useDisclosure } from "hooks/useDisclosure"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ReactNode } from "react"
import type { JobDetail } from "services/api/jobs"
import type { VendorActionName } from "../vendorActions"
import { useVisitStart } from "./useVisitStart"

type FormRoute = "QuoteEditor" | "InvoiceEditor" | "OfferSlots" | "FinishVisit"

type ActionControl = {
  onPress: () => void
  isLoading?: boolean
  /** False for a form, which can be filled in without a connection. */
  isOnlineOnly: boolean
}

export type VendorControls = Record<VendorActionName, ActionControl>

type VendorActions = {
  controls: VendorControls
  sheets: ReactNode
}

export function useVendorActions(job: JobDetail): VendorActions {
  const navigation = useRootNavigation()
  const callOutSheet = useDisclosure()
  const rejectSheet = useDisclosure()
  const acceptance = useAcceptJob(job.id)
  const visitStart = useVisitStart(job)

  function createFormControl(route: FormRoute): ActionControl {
    return {
      onPress: () => navigation.navigate(route, { jobId: job.id }),
      isOnlineOnly: false,
    }
  }

  const startControl = {
    onPress: visitStart.requestStart,
    isLoading: visitStart.isPending,
    isOnlineOnly: true,
  }
  const controls = {
    accept: {
      onPress: job.canSendCallOut ? callOutSheet.open : acceptance.acceptJob,
      isLoading: acceptance.isPending,
      isOnlineOnly: true,
    },
    reject: { onPress: rejectSheet.open, isOnlineOnly: true },
    sendCallOut: { onPress: callOutSheet.open, isOnlineOnly: true },
    writeQuote: createFormControl("QuoteEditor"),
    reviseQuote: createFormControl("QuoteEditor"),
    writeChangeOrder: createFormControl("QuoteEditor"),
    offerSlots: createFormControl("OfferSlots"),
    offerOtherSlots: createFormControl("OfferSlots"),
    startVisit: startControl,
    startReturn: startControl,
    finishVisit: createFormControl("FinishVisit"),
    writeInvoice: createFormControl("InvoiceEditor"),
    reviseInvoice: createFormControl("InvoiceEditor"),
  }

  const sheets = (
    <>
      <CallOutSheet
        isOpen={callOutSheet.isOpen}
        onClose={callOutSheet.close}
        jobId={job.id}
        timeZone={job.location.timezone}
        currency={job.currency}
        isAccepted={job.acceptedAt !== null}
      />
      <RejectJobSheet
        isOpen={rejectSheet.isOpen}
        onClose={rejectSheet.close}
        jobId={job.id}
        onRejected={navigation.goBack}
      />
      {visitStart.sheet}
    </>
  )
  return { controls, sheets }
}
