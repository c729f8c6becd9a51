import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from './theme';

/** Layout styles that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** For a ScrollView, which otherwise expands a content-sized parent in Yoga. */
  contentSized: { flexGrow: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  readableColumn: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
  /** The buttons at the bottom of a screen or sheet. */
  actionRow: { flexDirection: 'row', gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  card: { padding: 16, gap: 12, borderRadius: radii.medium, backgroundColor: colors.surface },
  /** Covers the parent and ignores touches. The explicit size overrides an image's own. */
  decorativeLayer: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
  },
});
