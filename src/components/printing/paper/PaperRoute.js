import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { useBranch } from '../../../store/branches';
import Icon from '../../Icon';
import PaperText from './PaperText';
import { convertDotsToDp } from './dots';

/** The origin and destination cities of a shipment or batch. */
export default function PaperRoute({ record, variant = 'strong' }) {
  const { formatBranchCity } = useFormatters();
  const origin = useBranch(record.originBranchId);
  const destination = useBranch(record.destBranchId);
  return (
    <View style={styles.route}>
      <PaperText variant={variant}>{formatBranchCity(origin)}</PaperText>
      <Icon icon={ArrowRight} size={convertDotsToDp(26)} color="ink" />
      <PaperText variant={variant}>{formatBranchCity(destination)}</PaperText>
    </View>
  );
}

const styles = StyleSheet.create({
  route: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: convertDotsToDp(8),
  },
});
