import { randomUUID } from "node:crypto";
import { addDaysToDate } from "@doodhbahi/domain/dates";

export async function seedLedger(postAsAdmin, { farmers }, lastPaidWindow) {
  for (const [index, { id }] of farmers.entries()) {
    const addEntry = (entry) => postAsAdmin("/ledger-entries", { farmer_id: id, ...entry });
    if (index % 10 === 0)
      await addEntry({
        kind: "advance",
        amount: "10000",
        instalment_amount: "1500",
        date: addDaysToDate(lastPaidWindow.start, -3),
      });
    if (index % 7 === 0)
      await addEntry({
        kind: "feed",
        amount: "1250",
        note: "1 bag",
        date: addDaysToDate(lastPaidWindow.start, 2),
      });
    if (index % 25 === 1)
      await addEntry({
        kind: "bonus",
        amount: "500",
        note: "Clean milk prize",
        date: addDaysToDate(lastPaidWindow.end, 1),
      });
  }
}

/** Adds an open override request, a change of bank details, messages and an article. */
export async function seedActivity(
  { postAsAdmin, signInAs },
  { villageSites, farmers, operator, processor },
  today,
) {
  const [farmer] = farmers;
  const [postAsOperator, postAsProcessor, postAsFarmer] = await Promise.all(
    [operator.id, processor.id, farmer.user_id].map(signInAs),
  );

  const secondCan = {
    id: randomUUID(),
    site_id: farmer.site_id,
    farmer_id: farmer.id,
    date: addDaysToDate(today, -1),
    shift: "morning",
    litres: "3.2",
    fat: "4.3",
    snf: "8.6",
    source: "manual",
  };
  await postAsOperator("/override-requests", {
    id: secondCan.id,
    error_code: "duplicate_collection",
    operations: [secondCan],
    note: "Came back with a second can",
  });
  await postAsOperator(`/farmers/${farmers[3].id}`, { bank_account: "0000123459999" }, "PATCH");

  async function sendMessage(post, recipient, body) {
    const thread = await post("/threads", recipient);
    await post("/messages", { id: randomUUID(), thread_id: thread.id, body });
  }
  await sendMessage(postAsFarmer, { site_id: farmer.site_id }, "पशु आहार की नई बोरी कब आएगी?");
  await sendMessage(
    postAsOperator,
    { user_id: farmer.user_id },
    "कल सुबह आ जाएगी। आपके लिए एक बोरी रख देंगे।",
  );
  await sendMessage(
    postAsProcessor,
    { site_id: villageSites[0].id },
    "The tanker comes at 9:30 tomorrow, half an hour early.",
  );

  await postAsAdmin("/training-articles", {
    title: "Collection hours",
    language: "en",
    body_markdown: "- **Morning:** 6:00 to 7:30\n- **Evening:** 18:00 to 19:30",
  });
}
