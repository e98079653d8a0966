import { useGetArticleQuery } from "../../api/training";
import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import { QueryContent } from "../../components/QueryState";
import ReadAloudButton from "../../components/ReadAloudButton";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOfflineFallback } from "../../hooks/useOfflineFallback";
import { cacheKeys } from "../../store/offlineCache";
import ArticleBody from "./ArticleBody";

const MARKDOWN_SYNTAX_PATTERN = /[#*_`>[]|\]\([^)]*\)/g;

export default function ArticleScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useLocale();
  const { isAdmin } = useAccount();
  const query = useOfflineFallback(useGetArticleQuery(id), cacheKeys.article(id));
  const article = query.currentData;
  const canEdit = isAdmin && article && !article.is_built_in;

  return (
    <Screen
      title={t("training.title")}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t("training.edit")}
            onPress={() => navigation.navigate("ArticleForm", { article })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ title, body_markdown, language }) => (
          <>
            <AppText variant="value" role="heading">
              {title}
            </AppText>
            <ReadAloudButton
              text={`${title}. ${body_markdown.replace(MARKDOWN_SYNTAX_PATTERN, "")}`}
              textLanguage={language}
            />
            <ArticleBody markdown={body_markdown} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
