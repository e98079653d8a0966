import { trainingArticleSchema } from "@doodhbahi/domain/schemas/training";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDeleteArticleMutation, useSaveArticleMutation } from "../../api/training";
import { ChoiceChips } from "../../components/Chips";
import { ChoiceField, TextField } from "../../components/fields";
import { FormScreen } from "../../components/Form";
import { Card } from "../../components/layout";
import { useLocale } from "../../hooks/useLocale";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { LANGUAGE_OPTIONS } from "../../utils/labels";
import ArticleBody from "./ArticleBody";

export default function ArticleFormScreen({ navigation, route }) {
  const article = route.params?.article;
  const { t, language } = useLocale();
  const [saveArticle] = useSaveArticleMutation();
  const [deleteArticle] = useDeleteArticleMutation();
  const [showsPreview, setShowsPreview] = useState(false);
  const form = useSchemaForm(
    trainingArticleSchema,
    article ?? { title: "", body_markdown: "", language },
  );

  async function handleSubmit(values) {
    await saveArticle({ ...values, id: article?.id }).unwrap();
    navigation.goBack();
  }

  async function handleDelete() {
    await deleteArticle(article.id).unwrap();
    // Also leaves the article's reader.
    navigation.pop(2);
  }

  const viewOptions = [
    { value: false, label: t("training.write") },
    { value: true, label: t("payments.preview") },
  ];
  return (
    <FormScreen
      form={form}
      title={article ? t("training.edit") : t("training.add")}
      deletion={article && { name: article.title, onDelete: handleDelete }}
      onSubmit={handleSubmit}
    >
      <TextField form={form} name="title" label={t("training.articleTitle")} />
      <ChoiceField
        form={form}
        name="language"
        label={t("fields.language")}
        options={LANGUAGE_OPTIONS}
      />
      <ChoiceChips options={viewOptions} value={showsPreview} onChange={setShowsPreview} />
      {showsPreview ? (
        <Card>
          <ArticleBody markdown={form.getValues("body_markdown")} />
        </Card>
      ) : (
        <TextField
          form={form}
          name="body_markdown"
          label={t("training.text")}
          hint={t("training.markdownHint")}
          multiline
          textAlignVertical="top"
          style={styles.body}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 180 },
});
