import nodemailer from "nodemailer";
import { DELIVERY_TIMEOUT_MS, postToWebhook } from "./webhook.js";

export function createCodeDeliveryGateway({ smtpUrl, mailFrom, smsWebhookUrl }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: DELIVERY_TIMEOUT_MS,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });

  return {
    isSmsEnabled: Boolean(smsWebhookUrl),
    async sendEmail({ email, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: email, subject, text });
    },
    sendSms: ({ phone, text }) => postToWebhook(smsWebhookUrl, { phone, text }),
  };
}
