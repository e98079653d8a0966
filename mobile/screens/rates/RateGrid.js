import { getLastValueOfBand } from "@doodhbahi/domain/rateGrid";
import { memo, useState } from "react";
import { Animated, FlatList, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../components/AppText";
import { useLocale } from "../../hooks/useLocale";
import { colors, sizes, tints } from "../../theme";

const CELL_WIDTH = 76;

export function formatBand(bounds, index, { formatQuality }) {
  const lastValue = getLastValueOfBand(bounds[index + 1]);
  return lastValue === bounds[index]
    ? formatQuality(lastValue)
    : `${formatQuality(bounds[index])}–${formatQuality(lastValue)}`;
}

/** Moves with the horizontal scroll offset, on the UI thread, so it appears fixed. */
function PinnedLabel({ label, width, scrollX }) {
  return (
    <Animated.View
      style={[
        styles.cell,
        styles.axisCell,
        styles.pinned,
        { width, transform: [{ translateX: scrollX }] },
      ]}
    >
      <AppText variant="pill" isCentered>
        {label}
      </AppText>
    </Animated.View>
  );
}

const GridRow = memo(function GridRow({
  rates,
  fatIndex,
  fatBounds,
  snfBounds,
  width,
  height,
  scrollX,
  onCellPress,
}) {
  const locale = useLocale();
  const { t, formatRate } = locale;
  const fatLabel = formatBand(fatBounds, fatIndex, locale);
  return (
    <View style={[styles.row, { height }]}>
      <PinnedLabel label={fatLabel} width={width} scrollX={scrollX} />
      {rates.map((rate, snfIndex) => (
        <Pressable
          key={snfIndex}
          role={onCellPress ? "button" : "cell"}
          aria-label={t("units.quality", {
            fat: fatLabel,
            snf: formatBand(snfBounds, snfIndex, locale),
          })}
          aria-valuetext={formatRate(rate)}
          onPress={() => onCellPress?.({ fatIndex, snfIndex })}
          style={({ pressed }) => [styles.cell, { width }, pressed && styles.axisCell]}
        >
          <AppText variant="label" isNumeric>
            {formatRate(rate)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
});

/** Rows are virtualised and memoised, so `onCellPress` must keep its identity between renders. */
export default function RateGrid({ grid: { fatBounds, snfBounds, rates }, onCellPress }) {
  const locale = useLocale();
  const { t } = locale;
  const { fontScale } = useWindowDimensions();
  const [scrollX] = useState(() => new Animated.Value(0));
  const width = CELL_WIDTH * fontScale;
  const height = sizes.touchTarget * Math.max(fontScale, 1);

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      })}
    >
      <View>
        <View style={[styles.row, { height }]}>
          <PinnedLabel label={t("rates.corner")} width={width} scrollX={scrollX} />
          {snfBounds.slice(0, -1).map((bound, index) => (
            <View key={bound} style={[styles.cell, styles.axisCell, { width }]}>
              <AppText variant="pill">{formatBand(snfBounds, index, locale)}</AppText>
            </View>
          ))}
        </View>
        <FlatList
          data={rates}
          keyExtractor={(_row, index) => fatBounds[index]}
          getItemLayout={(_rows, index) => ({ length: height, offset: height * index, index })}
          windowSize={3}
          style={styles.rows}
          renderItem={({ item, index }) => (
            <GridRow
              rates={item}
              fatIndex={index}
              fatBounds={fatBounds}
              snfBounds={snfBounds}
              width={width}
              height={height}
              scrollX={scrollX}
              onCellPress={onCellPress}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1 },
  row: { flexDirection: "row" },
  cell: {
    alignItems: "center",
    justifyContent: "center",
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  axisCell: { backgroundColor: tints.success.fill },
  pinned: { zIndex: 1 },
});
