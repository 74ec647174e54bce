import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** Fields side by side in equal columns. They wrap on a narrow screen. */
export default function FieldRow({ children }) {
  return (
    <Row style={styles.row}>
      {Children.map(children, field => (
        <Column style={styles.column}>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', flexWrap: 'wrap', rowGap: spacing.md },
  column: { flexGrow: 1, flexBasis: 146 },
});
