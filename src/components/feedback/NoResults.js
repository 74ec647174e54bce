import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from '../../i18n';
import EmptyState from './EmptyState';

export default function NoResults({ message, onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noResults')}
      message={message ?? t('common.noResultsHint')}
      action={{
        label: t('common.clearFilters'),
        variant: 'outlined',
        onPress: onClear,
      }}
    />
  );
}
