import { ARTICLE_BY_GENDER } from '@wortfarbe/german-grammar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import { Icon } from '../../components/Icon';
import { GermanText, Span } from '../../components/Text';
import { createStyles, radii, sizes, spacing } from '../../theme';

const NOUNS = [
  { gender: 'm', lemma: 'Hund' },
  { gender: 'f', lemma: 'Katze' },
  { gender: 'n', lemma: 'Haus' },
] as const;

function DeviceDrawing({ rotation }: { rotation: `${number}deg` }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.device, { transform: [{ rotate: rotation }] }]}>
      <View style={styles.speaker} />
      {NOUNS.map(({ gender, lemma }) => (
        <GermanText key={gender} size="body" weight="medium" hasFixedSize>
          <Span color={gender}>{ARTICLE_BY_GENDER[gender]}</Span> {lemma}
        </GermanText>
      ))}
    </View>
  );
}

/** The same three words on two devices. */
export function SyncIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <DirectionView direction="ltr" aria-hidden style={styles.row}>
      <DeviceDrawing rotation="-5deg" />
      <View style={styles.syncMark}>
        <Icon name="refresh-cw" size={sizes.iconSmall} color="background" />
      </View>
      <DeviceDrawing rotation="5deg" />
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  device: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: radii.card,
    borderWidth: sizes.strongBorder,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  speaker: {
    alignSelf: 'center',
    width: spacing.xl,
    height: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  syncMark: {
    zIndex: 1,
    width: sizes.chip,
    height: sizes.chip,
    marginHorizontal: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
