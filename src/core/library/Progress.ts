export interface Progress {
  stage: "collecting" | "checking" | "replaying" | "saving";
  done: number;
  total: number;
}

/** Awaited between small pieces of a long job, to let the screen draw. It stops the job by rejecting. */
export type Step = (progress: Progress) => Promise<void>;
