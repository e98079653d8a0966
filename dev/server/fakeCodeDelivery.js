/** Records messages in `sentMessages` and passes each to `onMessage`. */
export function createFakeCodeDeliveryGateway({ onMessage } = {}) {
  const sentMessages = [];
  return {
    sentMessages,
    async sendEmail({ email, text }) {
      const message = { destination: email, text };
      sentMessages.push(message);
      onMessage?.(message);
    },
  };
}
