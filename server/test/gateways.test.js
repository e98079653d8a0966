import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createCodeDeliveryGateway } from "../src/gateways/codeDelivery.js";
import { createWebhookPushGateway } from "../src/gateways/push.js";
import { closeAfterTest } from "./support/deployment.js";
import { createAdmin } from "./support/fixtures.js";
import { startSmtpServer, startWebhookServer } from "./support/loopbackServers.js";
import { server } from "./support/testServer.js";

describe("the SMTP gateway", () => {
  function sendEmail(smtpUrl, text = "123456 is your code.") {
    const gateway = createCodeDeliveryGateway({
      smtpUrl,
      mailFrom: "DoodhBahi <codes@dairy.example>",
    });
    return gateway.sendEmail({ email: "admin@dairy.example", subject: "Your code", text });
  }

  test("sends the subject and text from MAIL_FROM", async (t) => {
    const smtpServer = await closeAfterTest(t, startSmtpServer());

    await sendEmail(smtpServer.url);

    const [{ from, to, content }] = smtpServer.messages;
    assert.deepEqual([from, to], ["codes@dairy.example", ["admin@dairy.example"]]);
    assert.match(content, /^Subject: Your code\r$.*^123456 is your code\.\r$/ms);
  });

  test("encodes Hindi text", async (t) => {
    const smtpServer = await closeAfterTest(t, startSmtpServer());

    await sendEmail(smtpServer.url, "आपका कोड");

    const [, encodedText] = smtpServer.messages[0].content.split("\r\n\r\n");
    assert.equal(Buffer.from(encodedText, "base64").toString(), "आपका कोड");
  });

  test("authenticates with the percent-encoded credentials of SMTP_URL", async (t) => {
    const onAuth = ({ username, password }, session, callback) =>
      callback(null, { user: { username, password } });
    const smtpServer = await closeAfterTest(t, startSmtpServer({ authOptional: false, onAuth }));

    await sendEmail(`smtp://codes%40dairy.example:p%2Fss@${smtpServer.host}`);

    assert.deepEqual(smtpServer.messages[0].user, {
      username: "codes@dairy.example",
      password: "p/ss",
    });
  });

  test("upgrades the connection when the server offers STARTTLS", async (t) => {
    const smtpServer = await closeAfterTest(t, startSmtpServer({ disabledCommands: [] }));

    await sendEmail(`${smtpServer.url}?tls.rejectUnauthorized=false`);

    assert.equal(smtpServer.messages[0].isSecure, true);
  });

  test("refuses an untrusted certificate", async (t) => {
    const smtpServer = await closeAfterTest(t, startSmtpServer({ disabledCommands: [] }));

    await assert.rejects(sendEmail(smtpServer.url), /certificate/);
  });

  test("refuses a server without STARTTLS when SMTP_URL has requireTLS", async (t) => {
    const smtpServer = await closeAfterTest(t, startSmtpServer());

    await assert.rejects(sendEmail(`${smtpServer.url}?requireTLS=true`), { code: "ETLS" });
  });

  test("rejects when the server refuses the recipient", async (t) => {
    const onRcptTo = (address, session, callback) => callback(new Error("No such mailbox"));
    const smtpServer = await closeAfterTest(t, startSmtpServer({ onRcptTo }));

    await assert.rejects(sendEmail(smtpServer.url), { code: "EENVELOPE" });
  });
});

describe("the SMS webhook", () => {
  function sendSms(smsWebhookUrl) {
    const gateway = createCodeDeliveryGateway({ ...server.config, smsWebhookUrl });
    return gateway.sendSms({ phone: "+919712345678", text: "आपका कोड 123456" });
  }

  test("receives the phone and text as JSON", async (t) => {
    const webhook = await closeAfterTest(t, startWebhookServer());

    await sendSms(`${webhook.url}?key=abc`);

    const [{ method, url, headers, body }] = webhook.requests;
    assert.deepEqual(
      [method, url, headers["content-type"]],
      ["POST", "/hook?key=abc", "application/json"],
    );
    assert.deepEqual(body, { phone: "+919712345678", text: "आपका कोड 123456" });
  });

  test("receives the credentials of its URL as Basic authentication", async (t) => {
    const webhook = await closeAfterTest(t, startWebhookServer());

    await sendSms(`http://dairy:p%2Fss@${webhook.host}/hook`);

    assert.equal(webhook.requests[0].headers.authorization, `Basic ${btoa("dairy:p/ss")}`);
  });

  test("fails on an error status with a message that omits the URL", async (t) => {
    const webhook = await closeAfterTest(t, startWebhookServer({ status: 502 }));

    await assert.rejects(sendSms(webhook.url), { message: "Webhook responded with status 502" });
  });

  test("cannot redirect a code to another server", async (t) => {
    const target = await closeAfterTest(t, startWebhookServer());
    const webhook = await closeAfterTest(
      t,
      startWebhookServer({ status: 307, responseHeaders: { Location: target.url } }),
    );

    await assert.rejects(sendSms(webhook.url));

    assert.deepEqual(target.requests, []);
  });
});

describe("the push webhook", () => {
  function sendPush(pushWebhookUrl, user) {
    const gateway = createWebhookPushGateway(server.pool, { pushWebhookUrl });
    return gateway.send(user.id, "Milk recorded", "10 L");
  }

  test("receives the user's device tokens with the title and body", async (t) => {
    const webhook = await closeAfterTest(t, startWebhookServer());
    const admin = await createAdmin(server);
    await admin.post("/push-token", { token: "device-token" });

    await sendPush(webhook.url, admin.user);

    assert.deepEqual(webhook.requests[0].body, {
      tokens: ["device-token"],
      title: "Milk recorded",
      body: "10 L",
    });
  });

  test("is not called for a user without a device token", async (t) => {
    const webhook = await closeAfterTest(t, startWebhookServer());

    await sendPush(webhook.url, (await createAdmin(server)).user);

    assert.deepEqual(webhook.requests, []);
  });
});
