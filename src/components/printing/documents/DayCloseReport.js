import { useFormatters, useTranslation } from '../../../i18n';
import useDayCloseSections from '../../dayClose/useDayCloseSections';
import PaperFooter from '../paper/PaperFooter';
import PaperHeader from '../paper/PaperHeader';
import PaperRow from '../paper/PaperRow';
import PaperSection from '../paper/PaperSection';
import PaperText from '../paper/PaperText';

function Section({ title, rows }) {
  return (
    <PaperSection>
      <PaperText variant="title">{title}</PaperText>
      {rows.map(row => (
        <PaperRow key={row.label} valueVariant="strong" {...row} />
      ))}
    </PaperSection>
  );
}

export default function DayCloseReport({ day, counted }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatSignedNumber } = useFormatters();
  const { figures, drawerRows, outsideRows, shipmentRows } =
    useDayCloseSections(day);
  return (
    <>
      <PaperHeader title={t('printing.documents.dayClose')}>
        <PaperText variant="heading" isCentered>
          {formatDay(day)}
        </PaperText>
      </PaperHeader>
      <Section title={t('dayClose.drawer')} rows={drawerRows} />
      <PaperSection isMinor>
        <PaperRow
          variant="strong"
          valueVariant="title"
          label={t('dayClose.expected')}
          value={formatMoney(figures.cashOnHand)}
        />
        {counted !== null && (
          <>
            <PaperRow
              valueVariant="strong"
              label={t('dayClose.counted')}
              value={formatMoney(counted)}
            />
            <PaperRow
              valueVariant="strong"
              label={t('driverCash.difference')}
              value={formatSignedNumber(counted - figures.cashOnHand)}
            />
          </>
        )}
      </PaperSection>
      <Section title={t('dayClose.outside')} rows={outsideRows} />
      <Section title={t('dayClose.shipments')} rows={shipmentRows} />
      {figures.unsynced > 0 && (
        <PaperSection isMinor>
          <PaperText variant="small">
            {t('dayClose.unsynced', { amount: figures.unsynced })}
          </PaperText>
        </PaperSection>
      )}
      <PaperFooter
        signatureLabels={[
          ...(counted === null ? [t('dayClose.counted')] : []),
          t('printing.signatures.manager'),
        ]}
      />
    </>
  );
}
