import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/Screen';
import { StateView } from '../../components/StateView';

const FAILURES = {
  dictionaryError: {
    icon: 'book-x',
    titleKey: 'common.errors.dictionaryTitle',
    messageKey: 'common.errors.dictionaryMessage',
  },
  userDataError: {
    icon: 'database',
    titleKey: 'common.errors.userDataTitle',
    messageKey: 'common.errors.userDataMessage',
  },
  renderError: {
    icon: 'circle-alert',
    titleKey: 'common.errors.renderTitle',
    messageKey: 'common.errors.loadMessage',
  },
} as const;

interface FailureScreenProps {
  failure: keyof typeof FAILURES;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function FailureScreen({ failure, onRetry, isRetrying }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { icon, titleKey, messageKey } = FAILURES[failure];
  return (
    <Screen>
      <ScrollContent>
        <StateView
          isError
          icon={icon}
          title={t(titleKey)}
          message={t(messageKey)}
          action={{
            label: t('common.retry'),
            icon: 'rotate-ccw',
            isBusy: isRetrying,
            onPress: onRetry,
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
