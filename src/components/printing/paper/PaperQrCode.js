import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTheme } from '../../../theme';
import { convertDotsToDp } from './dots';

const SIZE_DOTS = 231;
const QUIET_ZONE_DOTS = 22;

export default function PaperQrCode({ value }) {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <QRCode
        value={value}
        size={convertDotsToDp(SIZE_DOTS)}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingVertical: convertDotsToDp(QUIET_ZONE_DOTS),
  },
});
