import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { RotateCcwIcon, TriangleAlertIcon } from '../components/icons';
import { EmptyState, PageHeader, Screen } from '../components/ui';
import { useAppNavigation } from './useAppNavigation';

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <PageHeader
        title={t('navigation.crash.header')}
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      />
      <EmptyState
        icon={TriangleAlertIcon}
        tone="danger"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{ label: t('common.retry'), icon: RotateCcwIcon, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** A navigator's `screenLayout`: a screen that throws leaves the others and the tab bar working. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>;
}
