import nodemailer from "nodemailer";

const DELIVERY_TIMEOUT_MS = 10_000;

export function createCodeDeliveryGateway({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });
  return {
    async sendEmail({ email, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: email, subject, text });
    },
  };
}
