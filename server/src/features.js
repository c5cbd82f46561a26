import { appointmentRoutes } from './booking/appointmentRoutes.js';
import { holdRoutes } from './booking/holdRoutes.js';
import { receptionRoutes } from './booking/receptionRoutes.js';
import { catalogueRoutes } from './catalogue/routes.js';
import { changeRoutes } from './changes/routes.js';
import { healthRoute } from './database/healthRoute.js';
import { deletionRoutes } from './deletion/routes.js';
import { fhirRoute } from './fhir/route.js';
import { homeRoute } from './home/route.js';
import { housekeepingJob } from './jobs/housekeeping.js';
import { mailJob } from './notifications/mail.js';
import { notificationRoutes } from './notifications/routes.js';
import { paymentJob } from './payments/checkout.js';
import { deadlineJob } from './payments/deadline.js';
import { refundJob } from './payments/refund.js';
import { paymentRoutes } from './payments/routes.js';
import { expiryReminderJob } from './prescriptions/messages.js';
import { prescriptionRoutes } from './prescriptions/routes.js';
import { emailLinkJob } from './profile/emailLink.js';
import { profileRoutes } from './profile/routes.js';
import { resultRoutes } from './results/routes.js';
import { signInRoutes } from './sign-in/routes.js';
import { slotPublishingRoutes } from './slots/publishingRoutes.js';
import { slotSearchRoutes } from './slots/searchRoutes.js';
import { watchJob } from './watches/alerts.js';
import { watchRoutes } from './watches/routes.js';

export const routes = [
  slotSearchRoutes,
  holdRoutes,
  appointmentRoutes,
  resultRoutes,
  prescriptionRoutes,
  homeRoute,
  signInRoutes,
  watchRoutes,
  paymentRoutes,
  deletionRoutes,
  notificationRoutes,
  profileRoutes,
  catalogueRoutes,
  slotPublishingRoutes,
  receptionRoutes,
  changeRoutes,
  fhirRoute,
  healthRoute,
].flat();

export const jobs = [
  mailJob,
  emailLinkJob,
  watchJob,
  expiryReminderJob,
  paymentJob,
  refundJob,
  deadlineJob,
  housekeepingJob,
];
