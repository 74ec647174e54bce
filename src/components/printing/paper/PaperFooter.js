import { StyleSheet, View } from 'react-native';
import { useFormatters, useTranslation } from '../../../i18n';
import { useUser } from '../../../store/sessionStore';
import { getNow } from '../../../store/syncStore';
import PaperRow from './PaperRow';
import PaperSection from './PaperSection';
import PaperText from './PaperText';
import { convertDotsToDp } from './dots';

/** Who printed the document and when, then one signature line for each of `signatureLabels`. */
export default function PaperFooter({ signatureLabels = [] }) {
  const { t } = useTranslation();
  const { formatFullDateTime } = useFormatters();
  const user = useUser();
  return (
    <>
      <PaperSection>
        <PaperRow
          variant="small"
          label={t('printing.paper.clerk')}
          value={user?.name}
        />
        <PaperRow
          variant="small"
          label={t('printing.paper.printedAt')}
          value={formatFullDateTime(getNow())}
        />
      </PaperSection>
      {signatureLabels.map(label => (
        <View key={label} style={styles.signature}>
          <PaperSection isMinor>
            <PaperText variant="small">{label}</PaperText>
          </PaperSection>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  signature: { paddingTop: convertDotsToDp(72) },
});
