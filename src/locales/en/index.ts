import account from "./account.json"
import arrival from "./arrival.json"
import auth from "./auth.json"
import common from "./common.json"
import coordinator from "./coordinator.json"
import dispatch from "./dispatch.json"
import equipment from "./equipment.json"
import errors from "./errors.json"
import invoiceExport from "./invoiceExport.json"
import invoiceBatch from "./invoiceBatch.json"
import job from "./job.json"
import jobStatus from "./jobStatus.json"
import maintenance from "./maintenance.json"
import messaging from "./messaging.json"
import myVendors from "./myVendors.json"
import navigation from "./navigation.json"
import notifications from "./notifications.json"
import paymentNotices from "./paymentNotices.json"
import payments from "./payments.json"
import planRequests from "./planRequests.json"
import pricing from "./pricing.json"
import quotes from "./quotes.json"
import receivables from "./receivables.json"
import request from "./request.json"
import restaurant from "./restaurant.json"
import schedule from "./schedule.json"
import setup from "./setup.json"
import today from "./today.json"
import vendor from "./vendor.json"
import vendorTeam from "./vendorTeam.json"
import visitReports from "./visitReports.json"

export default {
  account,
  arrival,
  auth,
  common,
  coordinator,
  dispatch,
  equipment,
  errors,
  invoiceExport,
  invoiceBatch,
  job,
  jobStatus,
  maintenance,
  messaging,
  myVendors,
  navigation,
  notifications,
  paymentNotices,
  payments,
  planRequests,
  pricing,
  quotes,
  receivables,
  request,
  restaurant,
  schedule,
  setup,
  today,
  vendor,
  vendorTeam,
  visitReports,
}
