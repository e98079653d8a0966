import assert from "node:assert/strict";
import { test } from "node:test";
import { createAdmin, createDairy, createFarmerClient, readBody } from "./support/fixtures.js";
import { pickColumns, readAllItems } from "./support/lists.js";
import { server } from "./support/testServer.js";

const PATH = "/training-articles";
const ARTICLE = { title: "Opening hours", body_markdown: "From **6:00**.", language: "en" };

function createArticle(admin, values) {
  return readBody(admin.post(PATH, { ...ARTICLE, ...values }));
}

async function readOwnArticles(client) {
  return (await readAllItems(client, PATH)).filter((article) => !article.is_built_in);
}

test("gives a new organisation eight built-in articles in the user's language", async () => {
  const articles = await readAllItems(await createAdmin(server), PATH);

  assert.deepEqual(pickColumns(articles, "language", "is_built_in"), Array(8).fill(["en", true]));
});

test("serves a farmer the text of each built-in article without its title line", async () => {
  const { admin, farmer } = await createDairy(server);
  const farmerClient = await createFarmerClient(admin, farmer);
  const titles = await readAllItems(farmerClient, PATH);

  const articles = await Promise.all(
    titles.map(({ id }) => readBody(farmerClient.get(`${PATH}/${id}`))),
  );

  const hasBody = ({ body_markdown }) =>
    body_markdown.length > 200 && !body_markdown.startsWith("# ");
  assert.equal(articles.filter(hasBody).length, 8);
});

test("pages through built-in and own articles as one list", async () => {
  const admin = await createAdmin(server);
  await createArticle(admin);

  const articles = await readAllItems(admin, PATH, { limit: 2 });

  assert.deepEqual([articles.length, new Set(articles.map(({ id }) => id)).size], [9, 9]);
});

test("lists an organisation's own article whatever its language", async () => {
  const admin = await createAdmin(server);

  const { id } = await createArticle(admin, { language: "hi" });

  assert.deepEqual(await readOwnArticles(admin), [
    { id, title: "Opening hours", language: "hi", is_built_in: false },
  ]);
});

test("does not list another organisation's article", async () => {
  await createArticle(await createAdmin(server));

  assert.deepEqual(await readOwnArticles(await createAdmin(server)), []);
});

test("changes only the fields that an edit sends", async () => {
  const admin = await createAdmin(server);
  const { id } = await createArticle(admin);

  await admin.patch(`${PATH}/${id}`, { title: "Summer hours" });

  const article = await readBody(admin.get(`${PATH}/${id}`));
  assert.deepEqual([article.title, article.body_markdown], ["Summer hours", "From **6:00**."]);
});

test("deletes an own article", async () => {
  const admin = await createAdmin(server);
  const { id } = await createArticle(admin);

  await admin.delete(`${PATH}/${id}`);

  assert.equal((await admin.get(`${PATH}/${id}`)).status, 404);
});

test("neither edits nor deletes a built-in article", async () => {
  const admin = await createAdmin(server);
  const [{ id }] = await readAllItems(admin, PATH);

  const edit = await admin.patch(`${PATH}/${id}`, { title: "Changed" });
  const deletion = await admin.delete(`${PATH}/${id}`);

  assert.deepEqual([edit.status, deletion.status], [404, 404]);
});

test("names each invalid field of an article", async () => {
  const admin = await createAdmin(server);

  const { body } = await admin.post(PATH, { title: " ", body_markdown: "a".repeat(20_001) });

  assert.deepEqual(Object.keys(body.error.fields), ["title", "body_markdown", "language"]);
});
