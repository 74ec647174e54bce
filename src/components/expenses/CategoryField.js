import { StyleSheet, View } from 'react-native';
import { EXPENSE_CATEGORIES } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Chip from '../Chip';
import useFormField from '../forms/useFormField';
import Column from '../layout/Column';
import { CATEGORY_ICONS } from './categoryIcons';

export default function CategoryField({ form }) {
  const { t } = useTranslation();
  const field = useFormField(form, 'category');
  return (
    <Column>
      <AppText variant="label" color="textSecondary">
        {t('expenses.category')}
      </AppText>
      <View style={styles.chips}>
        {EXPENSE_CATEGORIES.map(category => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`expenses.categories.${category}`)}
            isSelected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </View>
      {field.error && (
        <AppText variant="caption" color="danger" role="alert">
          {t('expenses.chooseCategory')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
