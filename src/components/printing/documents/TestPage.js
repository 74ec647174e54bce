import { LANGUAGES, useTranslation } from '../../../i18n';
import { usePreferencesStore } from '../../../store/preferencesStore';
import PaperFooter from '../paper/PaperFooter';
import PaperHeader from '../paper/PaperHeader';
import PaperQrCode from '../paper/PaperQrCode';
import PaperRow from '../paper/PaperRow';
import PaperSection from '../paper/PaperSection';
import PaperText from '../paper/PaperText';

const QR_SAMPLE = 'Karwan';

export default function TestPage() {
  const { t } = useTranslation();
  const { printer, paperMm } = usePreferencesStore();
  return (
    <>
      <PaperHeader title={t('printing.documents.testPage')}>
        <PaperRow
          label={t('menu.routes.PrinterSettings')}
          value={printer?.name}
        />
        <PaperRow
          label={t('printing.paperWidth')}
          value={t('printing.millimetres', { paperMm })}
        />
      </PaperHeader>
      <PaperSection>
        <PaperQrCode value={QR_SAMPLE} />
        {Object.values(LANGUAGES).map(({ nativeName }) => (
          <PaperText key={nativeName} variant="title" isCentered>
            {nativeName}
          </PaperText>
        ))}
      </PaperSection>
      <PaperSection>
        <PaperText variant="small">{t('printing.testPageHint')}</PaperText>
      </PaperSection>
      <PaperFooter />
    </>
  );
}
