import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radius, spacing } from '../../theme';
import Card from '../Card';
import Column from '../layout/Column';
import Row from '../layout/Row';

const PULSE_DURATION = 700;

function usePulse() {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return opacity;
}

/** Placeholder cards. `shape` is 'row' (tile and two lines), 'card' (three lines) or 'chart'. */
export default function Skeleton({ shape = 'row', count = 5 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = usePulse();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            {shape === 'row' && <View style={[styles.block, styles.tile]} />}
            <Column gap="sm" isFlexible>
              <View style={[styles.block, styles.shortLine]} />
              <View style={[styles.block, styles.longLine]} />
              {shape === 'card' && (
                <View style={[styles.block, styles.shortLine]} />
              )}
            </Column>
            <View style={[styles.block, styles.badge]} />
          </Row>
          {shape === 'chart' && <View style={[styles.block, styles.chart]} />}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  block: { backgroundColor: colors.tint, borderRadius: radius.sm },
  tile: { width: 40, height: 40 },
  shortLine: { width: '45%', height: 14 },
  longLine: { width: '80%', height: 12 },
  badge: { width: 56, height: 20 },
  chart: { height: 120 },
}));
