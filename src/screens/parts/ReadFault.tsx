import { useTranslation } from 'react-i18next';
import { Notice, RetryBanner } from '../../components';

type Props = { query: { error?: object; refetch: () => void } };

/** Shows nothing unless the query has failed. */
export default function ReadFault({ query: { error, refetch } }: Props) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return 'fault' in error && error.fault === 'newerFormat' ? (
    <Notice role="alert" text={t('adult.newerFormat')} />
  ) : (
    <RetryBanner failed="read" onRetry={refetch} />
  );
}
