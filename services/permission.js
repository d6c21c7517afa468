/** Android reports a first refusal, and an expired 今回のみ, as denied although it would prompt again. */
export function toPermission({ status, canAskAgain }) {
  return status === "denied" && canAskAgain ? "undetermined" : status;
}
