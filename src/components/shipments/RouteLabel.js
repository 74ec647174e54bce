import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../layout/Row';

/** "Kabul → Herat" for a `record` with `originBranchId` and `destBranchId`. */
export default function RouteLabel({
  record,
  variant = 'caption',
  color = 'textSecondary',
}) {
  const { t } = useTranslation();
  const { formatBranchCity } = useFormatters();
  const origin = formatBranchCity(useBranch(record.originBranchId));
  const destination = formatBranchCity(useBranch(record.destBranchId));
  const textProps = { variant, color, numberOfLines: 1, style: styles.shrink };
  return (
    <Row
      gap="xs"
      accessible
      aria-label={t('common.route', { origin, destination })}
      style={[styles.shrink, variant === 'title' && styles.wrap]}
    >
      <AppText {...textProps}>{origin}</AppText>
      <Icon
        icon={ArrowRight}
        size={variant === 'caption' ? 12 : 16}
        color={color}
      />
      <AppText {...textProps}>{destination}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap', rowGap: 0 },
});
