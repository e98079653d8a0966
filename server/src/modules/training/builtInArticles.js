import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { LANGUAGES } from "@doodhbahi/domain/constants";

/** Derives the uuid from the file's path, so that it is the same in every process and release. */
function deriveArticleId(path) {
  return createHash("sha256")
    .update(path)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");
}

/** The first line of each file is its title, as a level 1 heading. */
function readArticles(language) {
  const directory = new URL(`../../../training/${language}/`, import.meta.url);
  return readdirSync(directory).map((fileName) => {
    const [heading, ...lines] = readFileSync(new URL(fileName, directory), "utf8").split("\n");
    return {
      id: deriveArticleId(`${language}/${fileName}`),
      title: heading.replace("#", "").trim(),
      body_markdown: lines.join("\n").trim(),
      language,
      is_built_in: true,
    };
  });
}

/** The articles that every organisation has. */
export const BUILT_IN_ARTICLES = LANGUAGES.flatMap(readArticles);
