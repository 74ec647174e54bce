import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

export default function Divider() {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
