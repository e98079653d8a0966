import nodemailer from "nodemailer";
import { DELIVERY_TIMEOUT_MS, postToWebhook } from "./webhook.js";

export function createCodeDeliveryGateway({ smtpUrl, mailFrom, smsWebhookUrl }) {
  // Given a URL, nodemailer reads its options from the query string only.
  const url = new URL(smtpUrl);
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    url.searchParams.set(option, DELIVERY_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    isSmsEnabled: Boolean(smsWebhookUrl),
    async sendEmail({ email, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: email, subject, text });
    },
    sendSms: ({ phone, text }) => postToWebhook(smsWebhookUrl, { phone, text }),
  };
}
