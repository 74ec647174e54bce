import { StyleSheet, View } from 'react-native';
import { useFormatters, useTranslation } from '../../../i18n';
import { useOwnBranch } from '../../../store/branches';
import PaperSection from './PaperSection';
import PaperText from './PaperText';
import { convertDotsToDp } from './dots';

/** The company, the branch that prints, and the document's `title`. `children` render under the title. */
export default function PaperHeader({ title, children }) {
  const { t } = useTranslation();
  const { formatBranchName, formatPhone } = useFormatters();
  const branch = useOwnBranch();
  return (
    <>
      <View style={styles.letterhead}>
        <PaperText variant="heading" isCentered>
          {t('common.appName')}
        </PaperText>
        <PaperText isCentered>{formatBranchName(branch)}</PaperText>
        {branch?.phone ? (
          <PaperText isCentered>{formatPhone(branch.phone)}</PaperText>
        ) : null}
      </View>
      <PaperSection>
        <PaperText variant="title" isCentered>
          {title}
        </PaperText>
        {children}
      </PaperSection>
    </>
  );
}

const styles = StyleSheet.create({
  letterhead: { paddingBottom: convertDotsToDp(8) },
});
