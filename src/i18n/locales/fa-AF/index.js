import assignments from './assignments.json';
import auth from './auth.json';
import batches from './batches.json';
import bulk from './bulk.json';
import calendar from './calendar.json';
import common from './common.json';
import dashboard from './dashboard.json';
import dayClose from './dayClose.json';
import driverCash from './driverCash.json';
import employees from './employees.json';
import errors from './errors.json';
import expenses from './expenses.json';
import fieldErrors from './fieldErrors.json';
import menu from './menu.json';
import notifications from './notifications.json';
import payments from './payments.json';
import payouts from './payouts.json';
import pickup from './pickup.json';
import printing from './printing.json';
import reports from './reports.json';
import returns from './returns.json';
import scan from './scan.json';
import settings from './settings.json';
import shipmentDetail from './shipmentDetail.json';
import shipmentForm from './shipmentForm.json';
import shipments from './shipments.json';
import status from './status.json';
import sync from './sync.json';
import wallet from './wallet.json';

export default {
  assignments,
  auth,
  batches,
  bulk,
  calendar,
  common,
  dashboard,
  dayClose,
  driverCash,
  employees,
  errors,
  expenses,
  fieldErrors,
  menu,
  notifications,
  payments,
  payouts,
  pickup,
  printing,
  reports,
  returns,
  scan,
  settings,
  shipmentDetail,
  shipmentForm,
  shipments,
  status,
  sync,
  wallet,
};
