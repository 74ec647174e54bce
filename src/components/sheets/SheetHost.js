import { View, StyleSheet } from 'react-native';
import { useOverlayStore } from '../../store/overlayStore';
import SheetFrame from './SheetFrame';

/**
 * Renders `children` under the sheets of `showSheet`. Sheets stay in the app's own view tree,
 * not in a native Modal, so that toasts and system pickers can appear above them.
 */
export default function SheetHost({ children }) {
  const sheets = useOverlayStore(state => state.sheets);
  const topSheet = sheets.findLast(sheet => sheet.isOpen);
  return (
    <>
      {/* A collapsable view exists natively only while aria-hidden, so each sheet would detach the navigator. */}
      <View
        collapsable={false}
        aria-hidden={Boolean(topSheet)}
        style={styles.content}
      >
        {children}
      </View>
      {sheets.map(sheet => (
        <SheetFrame key={sheet.id} sheet={sheet} isTop={sheet === topSheet} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
