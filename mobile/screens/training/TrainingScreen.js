import { useGetAllArticlesQuery } from "../../api/training";
import IconButton from "../../components/IconButton";
import { QueryList } from "../../components/List";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useLocale } from "../../hooks/useLocale";
import { useOfflineFallback } from "../../hooks/useOfflineFallback";
import { cacheKeys } from "../../store/offlineCache";

export default function TrainingScreen({ navigation }) {
  const { t, language } = useLocale();
  const { isAdmin, organisation } = useAccount();
  const query = useOfflineFallback(useGetAllArticlesQuery(language), cacheKeys.articles(language));

  return (
    <Screen
      title={t("training.title")}
      actions={
        isAdmin && (
          <IconButton
            icon="add"
            tint="success"
            label={t("training.add")}
            onPress={() => navigation.navigate("ArticleForm")}
          />
        )
      }
    >
      <QueryList
        query={query}
        renderItem={({ id, title, is_built_in }) => (
          <ListRow
            icon="book-outline"
            tint={is_built_in ? "success" : "info"}
            title={title}
            detail={!is_built_in && organisation.name}
            onPress={() => navigation.navigate("Article", { id })}
          />
        )}
      />
    </Screen>
  );
}
