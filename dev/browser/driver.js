import { readFileSync } from "node:fs";

function readTranslations(language) {
  return JSON.parse(
    readFileSync(new URL(`../../mobile/i18n/${language}.json`, import.meta.url), "utf8"),
  );
}

/** Returns actions on `page` that name a control by its translation key, or by a RegExp. */
export function createDriver(page, language) {
  const translations = readTranslations(language);

  function resolveLabel(key) {
    if (key instanceof RegExp) return key;
    const text = key.split(".").reduce((node, part) => node[part], translations);
    const literalParts = text
      .split(/{{.*?}}/)
      .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"));
    return new RegExp(`^${literalParts.join(".*")}$`);
  }

  /** The last match is the one on top, in a sheet or a footer. */
  function findControl(key) {
    const label = resolveLabel(key);
    return page.getByLabel(label).or(page.getByText(label)).filter({ visible: true }).last();
  }

  return {
    page,
    findControl,
    async press(...keys) {
      for (const key of keys) {
        await findControl(key).click();
        // A sheet is hidden until its fade-in starts, and findControl would match what is behind it.
        await page
          .locator("[role=dialog]")
          .filter({ visible: false })
          .waitFor({ state: "detached" });
      }
    },
    fill: (key, text) =>
      page.getByLabel(resolveLabel(key)).filter({ visible: true }).last().fill(text),
    /** Types each of `values` on the collection screen's keypad, with Next between them. */
    async typeOnKeypad(...values) {
      for (const [index, value] of values.entries()) {
        if (index > 0) await findControl("common.next").click();
        for (const key of value) await page.getByRole("button", { name: key, exact: true }).click();
      }
    },
    async pickFile(key, name, text) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        findControl(key).click(),
      ]);
      await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
    },
  };
}
