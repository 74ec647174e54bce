import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useFormatters } from '../i18n';
import { useTheme } from '../theme';
import AppText from './AppText';
import Row from './layout/Row';

const CHART_HEIGHT = 150;
const MAX_BAR_WIDTH = 44;

/**
 * Bars over time, oldest on the left in every language. `points` is a list of `{date, value}`.
 * The highlighted bar is the last or the tapped one, and `describePoint` writes its caption.
 */
export default function DayChart({ points, label, describePoint }) {
  const { colors, isRtl } = useTheme();
  const { formatShortDay } = useFormatters();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedPoint =
    points.find(point => point.date === selectedDate) ?? points.at(-1);
  const axisDates = new Set(
    [0, Math.floor((points.length - 1) / 2), points.length - 1].map(
      index => points[index].date,
    ),
  );

  function renderBar({ bar }) {
    const barWidth = Math.min(bar.width, MAX_BAR_WIDTH);
    // A day with no value has a 2 dp bar, so that it stays visible.
    const height = Math.max(bar.height, 2);
    const point = points[bar.dataIndex];
    const unselectedFill = point.value < 0 ? colors.danger : colors.primary;
    return (
      <Rect
        x={bar.x + (bar.width - barWidth) / 2}
        y={bar.y + bar.height - height}
        width={barWidth}
        height={height}
        rx={Math.min(4, barWidth / 2, height / 2)}
        fill={point === selectedPoint ? colors.accent : unselectedFill}
      />
    );
  }

  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {describePoint(selectedPoint)}
      </AppText>
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={points}
            xKey="date"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            theme={{
              background: colors.transparent,
              plotBackground: colors.transparent,
            }}
            yDomain={{ includeZero: true, nice: false }}
            barWidthRatio={0.86}
            showXAxisLabels={false}
            showYAxisLabels={false}
            showHorizontalGridLines={false}
            formatXLabel={() => ''}
            formatYLabel={() => ''}
            tooltip={false}
            interaction={{
              mode: 'tap',
              onSelect: ({ raw }) => setSelectedDate(raw.date),
            }}
            renderBar={renderBar}
            accessibilityLabel={label}
          />
        )}
      </View>
      <Row isSpread style={isRtl && styles.leftToRight}>
        {[...axisDates].map(date => (
          <AppText key={date} variant="caption" color="textSecondary">
            {formatShortDay(date)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins offset the padding that the library reserves for its hidden axis labels.
  plot: { height: CHART_HEIGHT, marginHorizontal: -14, marginBottom: -22 },
  leftToRight: { flexDirection: 'row-reverse' },
});
