/** The games are there, but this copy of the app must not open them. */
export class StorageRefusal extends Error {
  constructor(readonly reason: "otherTab" | "newerApp") {
    super(reason);
  }
}
