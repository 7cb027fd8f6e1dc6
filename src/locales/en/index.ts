import account from "./account.json"
import auth from "./auth.json"
import common from "./common.json"
import coordinator from "./coordinator.json"
import dispatch from "./dispatch.json"
import equipment from "./equipment.json"
import errors from "./errors.json"
import job from "./job.json"
import jobStatus from "./jobStatus.json"
import maintenance from "./maintenance.json"
import messaging from "./messaging.json"
import navigation from "./navigation.json"
import notifications from "./notifications.json"
import payments from "./payments.json"
import request from "./request.json"
import restaurant from "./restaurant.json"
import setup from "./setup.json"
import vendor from "./vendor.json"

export default {
  account,
  auth,
  common,
  coordinator,
  dispatch,
  equipment,
  errors,
  job,
  jobStatus,
  maintenance,
  messaging,
  navigation,
  notifications,
  payments,
  request,
  restaurant,
  setup,
  vendor,
}
