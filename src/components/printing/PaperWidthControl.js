import { DOTS_BY_PAPER_MM } from '../../config/paper';
import { useTranslation } from '../../i18n';
import {
  updatePreferences,
  usePreferencesStore,
} from '../../store/preferencesStore';
import useAction from '../feedback/useAction';
import SegmentedControl from '../forms/SegmentedControl';

const PAPER_WIDTHS_MM = Object.keys(DOTS_BY_PAPER_MM).map(Number);

export default function PaperWidthControl() {
  const { t } = useTranslation();
  const { run } = useAction();
  const selectedPaperMm = usePreferencesStore(state => state.paperMm);
  return (
    <SegmentedControl
      label={t('printing.paperWidth')}
      options={PAPER_WIDTHS_MM.map(paperMm => ({
        value: paperMm,
        label: t('printing.millimetres', { paperMm }),
      }))}
      value={selectedPaperMm}
      onChange={paperMm => run(() => updatePreferences({ paperMm }))}
    />
  );
}
