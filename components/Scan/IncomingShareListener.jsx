import { useIncomingShares } from "../../hooks/useIncomingShares";

/** A component of its own, because the hook renders again on every navigation. */
export default function IncomingShareListener() {
  useIncomingShares();
  return null;
}
