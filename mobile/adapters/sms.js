import * as Sms from "expo-sms";
import { AppError } from "../utils/AppError";

export const sms = {
  /** Opens the phone's SMS app with a draft. The user sends it. */
  async compose(phone, text) {
    if (!(await Sms.isAvailableAsync())) throw new AppError("sms_unavailable");
    try {
      await Sms.sendSMSAsync([phone], text);
    } catch ({ message }) {
      // Android counts as available with a modem alone, and rejects if it has no SMS app.
      throw new AppError("sms_unavailable", { message });
    }
  },
};
