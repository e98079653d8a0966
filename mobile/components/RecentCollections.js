import { useLocale } from "../hooks/useLocale";
import Button from "./Button";
import { SectionTitle } from "./layout";
import { listQueryItems } from "./List";
import { CollectionRow } from "./records";

export const RECENT_COLLECTION_COUNT = 5;

export default function RecentCollections({ query, isOneFarmer, onSeeAll }) {
  const { t } = useLocale();
  const collections = listQueryItems(query);
  if (collections.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("history.recent")}>
        <Button variant="link" label={t("common.seeAll")} onPress={onSeeAll} />
      </SectionTitle>
      {collections.map((collection) => (
        <CollectionRow key={collection.id} collection={collection} isOneFarmer={isOneFarmer} />
      ))}
    </>
  );
}
