const ARTICLE_COLUMNS = "*, false AS is_built_in";

/** Merges `builtInArticles` with the organisation's own, which are listed in every language. */
export async function selectArticleTitles(db, scope, builtInArticles, { limit, cursor = [] }) {
  const { rows } = await db.query(
    `SELECT * FROM (
       SELECT id, title, language, false AS is_built_in FROM training_articles WHERE org_id = $1
       UNION ALL
       SELECT id, title, language, true
       FROM json_to_recordset($2) AS built_in (id uuid, title text, language text)
     ) articles
     WHERE $3::text IS NULL OR (title, id) > ($3, $4::uuid)
     ORDER BY title, id LIMIT $5`,
    [
      scope.orgId,
      JSON.stringify(builtInArticles, ["id", "title", "language"]),
      cursor[0],
      cursor[1],
      limit + 1,
    ],
  );
  return rows;
}

export async function selectArticle(db, scope, articleId) {
  const { rows } = await db.query(
    `SELECT ${ARTICLE_COLUMNS} FROM training_articles WHERE org_id = $1 AND id = $2`,
    [scope.orgId, articleId],
  );
  return rows[0];
}

export async function insertArticle(db, scope, { title, body_markdown, language }) {
  const { rows } = await db.query(
    `INSERT INTO training_articles (org_id, title, body_markdown, language)
     VALUES ($1, $2, $3, $4) RETURNING ${ARTICLE_COLUMNS}`,
    [scope.orgId, title, body_markdown, language],
  );
  return rows[0];
}

export async function updateArticle(db, scope, articleId, { title, body_markdown, language }) {
  const { rows } = await db.query(
    `UPDATE training_articles
     SET title = coalesce($3, title), body_markdown = coalesce($4, body_markdown),
         language = coalesce($5, language)
     WHERE org_id = $1 AND id = $2 RETURNING ${ARTICLE_COLUMNS}`,
    [scope.orgId, articleId, title, body_markdown, language],
  );
  return rows[0];
}

export async function deleteArticle(db, scope, articleId) {
  const { rows } = await db.query(
    "DELETE FROM training_articles WHERE org_id = $1 AND id = $2 RETURNING id",
    [scope.orgId, articleId],
  );
  return rows[0];
}
