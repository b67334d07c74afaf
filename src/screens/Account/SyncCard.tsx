import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { SyncStatus } from '../../sync/useSyncStatus';
import { createStyles, radii, sizes, spacing, useTextScale } from '../../theme';

const STATE_ICONS = { synced: 'check', syncing: 'cloud', notSynced: 'cloud-off' } as const;

export function SyncCard({
  state,
  problem,
  pendingCount,
  lastSyncAt,
  requestSync,
}: SyncStatus): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  const { isStacked } = useTextScale();
  const color = state === 'notSynced' ? 'accent' : 'text';
  return (
    <Card isPadded style={styles.card}>
      <View accessible aria-live="polite" style={[styles.summary, isStacked && styles.stacked]}>
        <View style={styles.iconCircle}>
          <Icon name={STATE_ICONS[state]} color={color} />
        </View>
        <View style={!isStacked && styles.texts}>
          <Text size="large" weight="bold" color={color}>
            {t(`account.sync.${state}`)}
          </Text>
          {pendingCount > 0 && (
            <Text size="caption" color="textMuted">
              {t('account.sync.pending', { count: pendingCount })}
            </Text>
          )}
          <Text size="caption" color="textMuted">
            {lastSyncAt === null
              ? t('account.sync.never')
              : t('account.sync.lastSync', { time: formatDateTime(lastSyncAt) })}
          </Text>
        </View>
      </View>
      {problem && (
        <Notice
          isWarning={problem !== 'offline'}
          icon={problem === 'offline' ? 'wifi-off' : undefined}
          text={t(`account.sync.${problem}`)}
        />
      )}
      <Button
        icon="refresh-cw"
        label={t('account.sync.now')}
        isBusy={state === 'syncing'}
        isDisabled={problem === 'offline'}
        onPress={requestSync}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1 },
}));
