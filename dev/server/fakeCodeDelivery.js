/** Records messages in `sentMessages` and passes each to `onMessage`. */
export function createFakeCodeDeliveryGateway({ isSmsEnabled = true, onMessage } = {}) {
  const sentMessages = [];

  async function recordMessage({ email, phone, text }) {
    const message = { destination: email ?? phone, text };
    sentMessages.push(message);
    onMessage?.(message);
  }
  return { isSmsEnabled, sentMessages, sendEmail: recordMessage, sendSms: recordMessage };
}
