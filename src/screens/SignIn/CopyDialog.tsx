import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import type { OwnerContents } from '../../database/ownerMerge';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

export interface CopyDialogProps {
  contents: OwnerContents;
  onAnswer: (isCopyConfirmed: boolean) => void;
  onCancel: () => void;
}

/** Asks whether another user's rows on this device may join the account that is signing in. */
export function CopyDialog({ contents, onAnswer, onCancel }: CopyDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isOwnerDeleted = useAppSelector((state) => state.account.isOwnerDeleted);
  return (
    <ConfirmDialog
      title={t('account.copy.title')}
      message={t(isOwnerDeleted ? 'account.copy.messageDeleted' : 'account.copy.message')}
      details={
        <RowGroup style={styles.counts}>
          <ListRow
            icon="star"
            label={t('account.copy.favourites')}
            value={formatNumber(contents.favouriteCount)}
          />
          <ListRow
            icon="graduation-cap"
            label={t('account.copy.quizzes')}
            value={formatNumber(contents.quizCount)}
          />
        </RowGroup>
      }
      confirm={{ label: t('account.copy.confirm'), onPress: () => onAnswer(true) }}
      alternative={{ label: t('account.copy.decline'), onPress: () => onAnswer(false) }}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({ counts: { marginBottom: spacing.md } });
