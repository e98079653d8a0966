import { Linking, StyleSheet } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";
import { useAction } from "../../hooks/useAction";
import { colors, fonts, spacing, textStyles } from "../../theme";

// Images are off, because loading one would tell its host who reads the article.
const markdownParser = MarkdownIt().disable("image");

export default function ArticleBody({ markdown }) {
  const [openUrl] = useAction((url) => Linking.openURL(url));

  /** Returning false keeps the library from opening the link itself. */
  function handleLinkPress(url) {
    if (/^https?:\/\//i.test(url)) openUrl(url);
    return false;
  }

  return (
    <Markdown markdownit={markdownParser} style={styles} onLinkPress={handleLinkPress}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: textStyles.body,
  heading1: { ...textStyles.value, marginTop: spacing.gap },
  heading2: { ...textStyles.title, marginTop: spacing.gap },
  heading3: { ...textStyles.strong, marginTop: spacing.gap },
  strong: { fontFamily: fonts.bold, fontWeight: "normal" },
  list_item: { marginVertical: spacing.tiny },
  link: { color: colors.primary },
});
