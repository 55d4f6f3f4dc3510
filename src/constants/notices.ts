export const DISCLAIMER =
  'Kempt is a planner. It reads no health data and gives no medical diagnosis, treatment or advice. If you have a health concern, ask a medical professional.';
