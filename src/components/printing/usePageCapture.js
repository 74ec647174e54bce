import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { DOTS_BY_PAPER_MM } from '../../config/paper';
import { useServices } from '../../services/ServicesProvider';
import { createThemedStyles } from '../../theme';
import { convertDotsToDp, convertDpToDots } from './paper/dots';

// The tear bar is about 12 mm past the print head.
const TEAR_OFF_DOTS = 80;
const MARGIN_DOTS = 8;

function OffscreenPage({ request: { page, paperMm, resolve, reject } }) {
  const styles = useStyles();
  const { captureView } = useServices();
  const viewRef = useRef(null);
  const hasLayoutRef = useRef(false);
  const width = DOTS_BY_PAPER_MM[paperMm];

  async function captureOnce({ nativeEvent }) {
    if (hasLayoutRef.current) {
      return;
    }
    hasLayoutRef.current = true;
    const size = { width, height: convertDpToDots(nativeEvent.layout.height) };
    // The layout event can arrive before the native views are mounted.
    await new Promise(requestAnimationFrame);
    if (viewRef.current) {
      captureView(viewRef, size).then(
        imageBase64 => resolve({ imageBase64, ...size }),
        reject,
      );
    }
  }

  return (
    <View aria-hidden style={styles.offscreen}>
      <View
        ref={viewRef}
        testID="offscreen-page"
        collapsable={false}
        onLayout={captureOnce}
        style={[styles.paper, { width: convertDotsToDp(width) }]}
      >
        {page}
      </View>
    </View>
  );
}

/**
 * `capturePage(page, paperMm)` lays a document element out in `offscreenPage`, which the caller
 * renders, and resolves with its raster `{imageBase64, width, height}`. One page is held at a time.
 */
export default function usePageCapture() {
  const [request, setRequest] = useState(null);
  const capturePage = useCallback(
    (page, paperMm) =>
      new Promise((resolve, reject) =>
        setRequest(previous => ({
          key: (previous?.key ?? 0) + 1,
          page,
          paperMm,
          resolve,
          reject,
        })),
      ),
    [],
  );
  return {
    capturePage,
    offscreenPage: request && (
      <OffscreenPage key={request.key} request={request} />
    ),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  offscreen: { position: 'absolute', top: 0, start: -2000 },
  paper: {
    padding: convertDotsToDp(MARGIN_DOTS),
    paddingBottom: convertDotsToDp(TEAR_OFF_DOTS),
    backgroundColor: colors.paper,
  },
}));
