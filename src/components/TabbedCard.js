import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import Card from './Card';
import Tabs from './Tabs';

/** `tabs` is a list of `{value, label, content}`. `padding` is 'all' or 'rows', as in `Card`. */
export default function TabbedCard({ tabs, padding = 'all' }) {
  const [selectedValue, setSelectedValue] = useState(null);
  const selectedTab = tabs.find(tab => tab.value === selectedValue) ?? tabs[0];
  return (
    <Card padding="none">
      <Tabs tabs={tabs} value={selectedTab.value} onChange={setSelectedValue} />
      <View style={styles[selectedTab.padding ?? padding]}>
        {selectedTab.content}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  all: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
