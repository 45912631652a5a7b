import type { Session } from "../../models/Account";

/** Where the sign-in is kept between launches. */
export interface SessionVault {
  /** Null when there is none, or it cannot be read: either way the user signs in again. */
  read(): Promise<Session | null>;
  keep(session: Session): Promise<void>;
  clear(): Promise<void>;
}
