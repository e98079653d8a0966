import { useSelector } from "react-redux";
import { selectActiveAccount } from "../store/session";
import { canRecordCollections } from "../utils/roles";

export function useAccount() {
  const { user, organisation } = useSelector(selectActiveAccount);
  return {
    user,
    organisation,
    isAdmin: user.role === "admin",
    isFarmer: user.role === "farmer",
    canRecord: canRecordCollections(user),
  };
}
