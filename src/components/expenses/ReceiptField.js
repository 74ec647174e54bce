import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { LIMITS } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { useReceiptUri } from '../../store/expenses';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Banner from '../feedback/Banner';
import { pickOption } from '../sheets/OptionSheet';
import ReceiptPreview from './ReceiptPreview';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const SOURCE_ICONS = { camera: Camera, library: Images };

function PhotoError({ code }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const keys = [
    `expenses.photoErrors.${code}`,
    `errors.${code}`,
    'expenses.photoErrors.others',
  ];
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={t(keys, {
        size: Math.round(LIMITS.photoBytes / BYTES_PER_MEGABYTE),
      })}
      onPress={code === 'permission' ? permissions.openSettings : undefined}
    />
  );
}

/** `draft` is the result of `useReceiptDraft`. `expense` is undefined for a new expense. */
export default function ReceiptField({ expense, draft }) {
  const { t } = useTranslation();
  const savedReceipt = useReceiptUri(expense);
  const hasPhoto = Boolean(
    draft.image === undefined ? expense?.hasReceipt : draft.image,
  );

  const describeSource = source => ({
    label: t(`expenses.sources.${source}`),
    icon: SOURCE_ICONS[source],
  });
  const createPickAction = source => ({
    ...describeSource(source),
    variant: 'outlined',
    onPress: () => draft.pickImage(source),
  });

  async function replacePhoto() {
    const source = await pickOption({
      title: t('expenses.replacePhoto'),
      options: Object.keys(SOURCE_ICONS).map(value => ({
        value,
        ...describeSource(value),
      })),
    });
    if (source) {
      await draft.pickImage(source);
    }
  }

  return (
    <Card title={t(hasPhoto ? 'expenses.receipt' : 'expenses.optionalReceipt')}>
      {hasPhoto && <ReceiptPreview receipt={draft.image ?? savedReceipt} />}
      {hasPhoto ? (
        <ButtonRow
          secondaryAction={{
            label: t('expenses.removePhoto'),
            icon: Trash,
            onPress: draft.removeImage,
          }}
          primaryAction={{
            label: t('expenses.replacePhoto'),
            icon: Camera,
            variant: 'outlined',
            onPress: replacePhoto,
          }}
        />
      ) : (
        <ButtonRow
          secondaryAction={createPickAction('camera')}
          primaryAction={createPickAction('library')}
        />
      )}
      {draft.errorCode && <PhotoError code={draft.errorCode} />}
    </Card>
  );
}
