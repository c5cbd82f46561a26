import { inWords, notifyAndMail } from '../notifications/notify.js';

export const whenOf = (visit) => inWords(visit.startAt, visit.facility.timezone);

const tell = (work, visit, title, body) =>
  notifyAndMail(work, [
    { patientId: visit.patientId, type: 'appointment', targetId: visit.id, title, body },
  ]);

export const tellOfMove = (work, before, moved) =>
  tell(
    work,
    moved,
    'The clinic moved your visit',
    `Your visit of ${whenOf(before)} is now on ${whenOf(moved)}. Please check its doctor and address.`,
  );

export const tellOfExpiry = (work, visit) =>
  tell(
    work,
    visit,
    'Your booking was cancelled',
    `Your visit on ${whenOf(visit)} was not paid in time. You can book again.`,
  );

export const tellOfCancellation = (work, visit) =>
  tell(
    work,
    visit,
    'The clinic cancelled your visit',
    `We are sorry: your visit on ${whenOf(visit)} will not take place.`,
  );
