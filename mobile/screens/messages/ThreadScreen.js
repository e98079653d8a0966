import { MAX_MESSAGE_LENGTH } from "@doodhbahi/domain/schemas/messages";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { v4 as generateUuid } from "uuid";
import {
  useGetThreadQuery,
  useListMessagesInfiniteQuery,
  useMarkThreadReadMutation,
  useSendMessageMutation,
} from "../../api/messages";
import Banner from "../../components/Banner";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import { Fill, Row } from "../../components/layout";
import { listQueryItems, QueryList } from "../../components/List";
import Screen from "../../components/Screen";
import TextInputBox from "../../components/TextInputBox";
import { useAccount } from "../../hooks/useAccount";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useLocale } from "../../hooks/useLocale";
import { usePollingOptions } from "../../hooks/usePollingOptions";
import { joinParts, translateError } from "../../utils/labels";
import MessageBubble from "./MessageBubble";

const POLL_INTERVAL_MS = 4000;

/** Each text has its own id, so sending it again after a lost reply cannot duplicate it. */
function createDraft(body) {
  return { id: generateUuid(), body };
}

function Composer({ threadId, initialText = "" }) {
  const { t } = useLocale();
  const [draft, setDraft] = useState(() => createDraft(initialText));
  const [sendMessage, { error }] = useSendMessageMutation();
  const hasText = draft.body.trim() !== "";
  useDiscardGuard(hasText && draft.body !== initialText);

  async function handleSend() {
    const { data } = await sendMessage({ ...draft, thread_id: threadId });
    // Text that was typed during the request is kept.
    if (data) setDraft((current) => createDraft(current.body.replace(draft.body, "")));
  }

  return (
    <>
      {error && (
        <Banner tint="danger" title={t("messages.notSent")} detail={translateError(t, error)} />
      )}
      <Row>
        <Fill>
          <TextInputBox
            multiline
            aria-label={t("messages.message")}
            placeholder={t("messages.message")}
            maxLength={MAX_MESSAGE_LENGTH}
            value={draft.body}
            onChangeText={(body) => setDraft(createDraft(body))}
            style={styles.input}
          />
        </Fill>
        <IconButton
          icon="send"
          tint="success"
          label={t("common.send")}
          disabled={!hasText}
          onPress={handleSend}
        />
      </Row>
    </>
  );
}

export default function ThreadScreen({ route }) {
  const { id, draft } = route.params;
  const { t } = useLocale();
  const { user } = useAccount();
  const { data: thread } = useGetThreadQuery(id);
  const query = useListMessagesInfiniteQuery(id, usePollingOptions(POLL_INTERVAL_MS));
  const [markThreadRead] = useMarkThreadReadMutation();
  const latestSequenceNumber = listQueryItems(query)[0]?.sequence_number;

  useEffect(() => {
    if (latestSequenceNumber) markThreadRead({ id, sequence_number: latestSequenceNumber });
  }, [id, latestSequenceNumber, markThreadRead]);

  return (
    <Screen
      overline={thread?.other_role && joinParts(t(`roles.${thread.other_role}`), thread.site_name)}
      title={thread?.title ?? t("messages.title")}
      footer={<Composer threadId={id} initialText={draft} />}
    >
      <QueryList
        query={query}
        inverted={Boolean(latestSequenceNumber)}
        onRefresh={undefined}
        renderItem={(message) => (
          <MessageBubble message={message} isOwn={message.sender_id === user.id} />
        )}
        empty={<EmptyState icon="chatbubbles-outline" title={t("messages.empty")} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 140 },
});
