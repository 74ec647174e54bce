import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { STATUSES } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import AppText from '../AppText';

const SIZE = 92;
const STROKE_WIDTH = 11;
const SEGMENT_GAP = 2;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

function getSegments(counts, total) {
  let start = 0;
  return STATUSES.filter(status => counts[status] > 0).map(status => {
    const length = (counts[status] / total) * CIRCUMFERENCE;
    const segment = {
      status,
      start,
      length: Math.max(length - SEGMENT_GAP, 1),
    };
    start += length;
    return segment;
  });
}

export default function StatusDonut({ counts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors, tones } = useTheme();
  const total = STATUSES.reduce((sum, status) => sum + counts[status], 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.shipmentCount', { count: total })}
    >
      <Svg width={SIZE} height={SIZE}>
        {total === 0 && <Circle {...RING} stroke={colors.tint} />}
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          {getSegments(counts, total).map(({ status, start, length }) => (
            <Circle
              key={status}
              {...RING}
              stroke={tones[status].text}
              strokeDasharray={`${length} ${CIRCUMFERENCE}`}
              strokeDashoffset={-start}
            />
          ))}
        </G>
      </Svg>
      <View style={styles.center}>
        <AppText
          variant={total > 9999 ? 'code' : 'title'}
          allowFontScaling={false}
        >
          {formatNumber(total)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.caption}
        >
          {t('dashboard.total')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { marginTop: -spacing.xs },
});
