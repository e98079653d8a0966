import { useNavigation } from "@react-navigation/native";
import { useOpenThreadMutation } from "../api/messages";

/** Returns a function that opens the thread with `{ site_id }` or `{ user_id }`. */
export function useOpenThread() {
  const navigation = useNavigation();
  const [requestThread] = useOpenThreadMutation();
  return async function openThread(recipient, draft) {
    const { id } = await requestThread(recipient).unwrap();
    navigation.navigate("Thread", { id, draft });
  };
}
