export interface Opening {
  eco: string;
  /** In English: the family, then any variation after a colon. */
  name: string;
}
